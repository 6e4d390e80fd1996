export interface PhotoService {
  /** Requires the camera permission. Returns the local URI, or null when the user cancels. */
  takePhoto(): Promise<string | null>;
  /** Opens the system photo picker, which needs no permission. Returns up to `maxCount` local URIs. */
  selectPhotos(maxCount: number): Promise<string[]>;
  /** Returns the photo at `uri` as a JPEG form part of at most 1600 px a side. */
  prepareUpload(uri: string): Promise<Blob>;
}
