import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Media } from '@/services/api/schema';
import { usePhotoUploader } from '@/services/api/usePhotoUploader';

import type { OwnPhoto } from './useOwnPhotoPicker';
import { loadAssetUri } from '../utils/sampleHands';

export type HandPhoto = OwnPhoto | { origin: 'sample'; assetId: number };

export function useHandPhotoUpload(
  onUploaded: (photo: Media) => void,
): UseMutationResult<Media, Error, HandPhoto> {
  const uploadPhoto = usePhotoUploader();
  return useMutation({
    mutationFn: async (photo) =>
      uploadPhoto(photo.origin === 'sample' ? await loadAssetUri(photo.assetId) : photo.uri, 'hand'),
    onSuccess: onUploaded,
    meta: { showsErrorInline: true, skipsInvalidation: true },
  });
}
