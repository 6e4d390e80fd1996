/** Mounted inside the navigation container while a user is signed in. */
export function NotificationListener(): null {
  return null;
}
