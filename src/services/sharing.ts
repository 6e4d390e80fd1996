export interface SharingService {
  /** Downloads the JPEG at `url` with `headers` and opens the system share sheet for it. */
  shareImage(url: string, headers: Record<string, string>): Promise<void>;
  /** Opens the system share sheet for `text`. */
  shareText(text: string): Promise<void>;
}
