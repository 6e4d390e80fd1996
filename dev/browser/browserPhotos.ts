import type { PhotoService } from '@/services/photos';
import { resizePhoto } from '@/services/resizePhoto';

function selectPhotos(maxCount: number): Promise<string[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    input.addEventListener('change', () =>
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)).slice(0, maxCount)),
    );
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Uses the file chooser for both the camera and the library. */
export const browserPhotos: PhotoService = {
  takePhoto: async () => (await selectPhotos(1))[0] ?? null,
  selectPhotos,
  prepareUpload: async (uri) => (await fetch(await resizePhoto(uri))).blob(),
};
