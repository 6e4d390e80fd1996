export interface LinkService {
  /** Calls `handler` with the URL that launched the app, if any, and each later one. Returns an unsubscribe function. */
  onLink(handler: (url: string) => void): () => void;
  /** Opens `url`, such as a tel: link, in another app. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
