import { useServices } from '../ServicesContext';
import { useApi } from './ApiProvider';
import { readBody } from './client';
import type { Media, MediaUpload } from './schema';

/** Returns a function that resizes and uploads the local photo at `uri`. Call it from a mutationFn. */
export function usePhotoUploader(): (uri: string, purpose: MediaUpload['purpose']) => Promise<Media> {
  const api = useApi();
  const { photos } = useServices();
  return async (uri, purpose) => {
    const form = new FormData();
    form.append('purpose', purpose);
    form.append('file', await photos.prepareUpload(uri));
    // `body` only satisfies the generated type; bodySerializer supplies the request body.
    return readBody(api.POST('/media', { body: { file: uri, purpose }, bodySerializer: () => form }));
  };
}
