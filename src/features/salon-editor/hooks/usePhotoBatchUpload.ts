import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useRef, useState } from 'react';

import { useApi } from '@/services/api/ApiProvider';
import { type ApiClient, readBody } from '@/services/api/client';
import { usePhotoUploader } from '@/services/api/usePhotoUploader';
import { showErrorToast, showSuccessToast } from '@/utils/feedback';

export type PhotoPurpose = 'salon' | 'portfolio';

interface PhotoBatchUpload {
  /** Undefined while no batch is running. */
  progress: { completedCount: number; totalCount: number } | undefined;
  failedUris: string[];
  uploadPhotos: (uris: string[]) => Promise<void>;
}

/** Repeating a call with the same `mediaId` adds no second copy. */
async function attachPhoto(api: ApiClient, purpose: PhotoPurpose, mediaId: string): Promise<void> {
  if (purpose === 'portfolio') {
    await api.POST('/staff/portfolio', {
      params: { header: { 'Idempotency-Key': mediaId } },
      body: { mediaId },
    });
    return;
  }
  const { photos } = await readBody(api.GET('/staff/salon'));
  const photoIds = new Set(photos.map((photo) => photo.id)).add(mediaId);
  await api.PATCH('/staff/salon', { body: { photoIds: Array.from(photoIds) } });
}

/** Adds local photos to the salon one at a time. A failed photo does not stop the rest. */
export function usePhotoBatchUpload(purpose: PhotoPurpose): PhotoBatchUpload {
  const api = useApi();
  const uploadPhoto = usePhotoUploader();
  const mediaIdsByUri = useRef(new Map<string, string>());
  const [progress, setProgress] = useState<PhotoBatchUpload['progress']>();
  const [failedUris, setFailedUris] = useState<string[]>([]);

  const { mutateAsync: addPhoto } = useMutation({
    mutationFn: async (uri: string) => {
      const mediaId = mediaIdsByUri.current.get(uri) ?? (await uploadPhoto(uri, purpose)).id;
      mediaIdsByUri.current.set(uri, mediaId);
      await attachPhoto(api, purpose, mediaId);
      mediaIdsByUri.current.delete(uri);
    },
    meta: { showsErrorInline: true },
  });

  async function uploadPhotos(uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    const failures: { uri: string; error: unknown }[] = [];
    for (const [index, uri] of uris.entries()) {
      setProgress({ completedCount: index, totalCount: uris.length });
      await addPhoto(uri).catch((error: unknown) => failures.push({ uri, error }));
    }
    setProgress(undefined);
    setFailedUris(failures.map(({ uri }) => uri));
    // A toast also reaches a user who has left the screen during the upload.
    if (failures[0]) showErrorToast(failures[0].error);
    else showSuccessToast(t('salonEditor.upload.success', { count: uris.length }));
  }

  return { progress, failedUris, uploadPhotos };
}
