import type { PhotoService } from '@/services/photos';

export class FakePhotoService implements PhotoService {
  /** The photos that the user selects. An empty list is a cancellation. */
  selectedUris = ['file:///photo.jpg'];

  takePhoto(): Promise<string | null> {
    return Promise.resolve(this.selectedUris[0] ?? null);
  }

  selectPhotos(maxCount: number): Promise<string[]> {
    return Promise.resolve(this.selectedUris.slice(0, maxCount));
  }

  prepareUpload(uri: string): Promise<Blob> {
    return Promise.resolve(new Blob([uri], { type: 'image/jpeg' }));
  }
}
