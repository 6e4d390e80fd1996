export interface PushMessage {
  title: string;
  body: string;
  link: string;
  /** True when the user tapped the notification, false when it arrived with the app open. */
  isOpened: boolean;
}

export interface PushService {
  /** Asks for permission if needed. Returns the native device token, or null when permission is refused. */
  register(): Promise<string | null>;
  /** Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
