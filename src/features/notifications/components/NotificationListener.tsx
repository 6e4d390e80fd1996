import { useForegroundPushToasts } from '../hooks/useForegroundPushToasts';
import { useLiveEvents } from '../hooks/useLiveEvents';
import { usePushRegistration } from '../hooks/usePushRegistration';

/** Mounted inside the navigation container while a user is signed in. */
export function NotificationListener(): null {
  useLiveEvents();
  usePushRegistration();
  useForegroundPushToasts();
  return null;
}
