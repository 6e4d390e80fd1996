import { useState } from 'react';

import { usePermission } from '@/hooks/usePermission';
import { type Preference, usePreference } from '@/services/preferences';
import { useServices } from '@/services/ServicesContext';
import { showErrorToast } from '@/utils/feedback';

const consentPreference: Preference<boolean> = {
  key: 'hasHandPhotoConsent',
  scope: 'user',
  defaultValue: false,
};

type PhotoOrigin = 'camera' | 'library';
export type OwnPhoto = { origin: PhotoOrigin; uri: string };

interface OwnPhotoPicker {
  /** The user asked for the camera, and the permission is denied. */
  isCameraDenied: boolean;
  isAwaitingConsent: boolean;
  requestPhoto: (origin: PhotoOrigin) => void;
  acceptConsent: () => void;
  declineConsent: () => void;
}

/** Opens the camera or the library, once the user has consented to uploads of hand photos. */
export function useOwnPhotoPicker(onSelect: (photo: OwnPhoto) => void): OwnPhotoPicker {
  const { photos } = useServices();
  const camera = usePermission('camera');
  const [hasConsent, setHasConsent] = usePreference(consentPreference);
  const [requestedOrigin, setRequestedOrigin] = useState<PhotoOrigin>();

  async function openPicker(origin: PhotoOrigin): Promise<void> {
    if (origin === 'camera' && (await camera.requestPermission()) !== 'granted') return;
    const uri = origin === 'camera' ? await photos.takePhoto() : (await photos.selectPhotos(1))[0];
    if (uri) onSelect({ origin, uri });
  }

  function requestPhoto(origin: PhotoOrigin): void {
    setRequestedOrigin(origin);
    if (hasConsent) openPicker(origin).catch(showErrorToast);
  }

  function acceptConsent(): void {
    setHasConsent(true);
    if (requestedOrigin) openPicker(requestedOrigin).catch(showErrorToast);
  }

  return {
    isCameraDenied: requestedOrigin === 'camera' && camera.status === 'denied',
    isAwaitingConsent: requestedOrigin !== undefined && !hasConsent,
    requestPhoto,
    acceptConsent,
    declineConsent: () => setRequestedOrigin(undefined),
  };
}
