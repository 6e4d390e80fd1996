import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';

import { PhotoUploadBar } from '../components/PhotoUploadBar';
import { SalonPhotoCard } from '../components/SalonPhotoCard';
import { StaffSalonScreen } from '../components/StaffSalonScreen';

const MAX_PHOTO_COUNT = 8;

export function SalonPhotosScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.photos.title')}>
      {({ photos }) => (
        <>
          <ScrollContent>
            {photos.length === 0 && (
              <EmptyState
                icon="storefront"
                title={t('salonEditor.photos.empty.title')}
                message={t('salonEditor.photos.empty.message')}
              />
            )}
            {photos.map((photo) => (
              <SalonPhotoCard key={photo.id} photo={photo} photoIds={photos.map(({ id }) => id)} />
            ))}
          </ScrollContent>
          <PhotoUploadBar purpose="salon" remainingCount={MAX_PHOTO_COUNT - photos.length} />
        </>
      )}
    </StaffSalonScreen>
  );
}
