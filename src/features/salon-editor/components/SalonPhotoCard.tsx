import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { RemoteImage } from '@/components/shared/RemoteImage';
import type { Media } from '@/services/api/schema';
import { radius } from '@/theme';

import { RemovalButton } from './RemovalButton';
import { useUpdateSalon } from '../hooks/useStaffSalon';

interface Props {
  photo: Media;
  /** The IDs of all the salon's photos. The first is the cover. */
  photoIds: string[];
}

export function SalonPhotoCard({ photo, photoIds }: Props): ReactElement {
  const { t } = useTranslation();
  const setCover = useUpdateSalon(t('salonEditor.photos.coverSaved'));
  const deletePhoto = useUpdateSalon(t('salonEditor.deletePhoto.success'), { showsErrorInline: true });
  const otherPhotoIds = photoIds.filter((id) => id !== photo.id);
  const photoName = t('salonEditor.photos.numbered', { photoNumber: photoIds.indexOf(photo.id) + 1 });

  return (
    <Card padding="sm" gap="sm">
      <RemoteImage url={photo.url} label={photoName} style={styles.photo} />
      <Row justify="space-between" wraps>
        {photo.id === photoIds[0] ? (
          <Pill tone="primary" icon="star" label={t('salonEditor.photos.cover')} />
        ) : (
          <Button
            variant="text"
            icon="star-outline"
            label={t('salonEditor.photos.makeCover')}
            accessibilityLabel={`${t('salonEditor.photos.makeCover')}, ${photoName}`}
            isCompact
            isPending={setCover.isPending}
            requiresNetwork
            onPress={() => setCover.mutate({ photoIds: [photo.id, ...otherPhotoIds] })}
          />
        )}
        <RemovalButton
          textKey="deletePhoto"
          itemName={photoName}
          isCompact
          mutation={deletePhoto}
          variables={{ photoIds: otherPhotoIds }}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, borderRadius: radius.md },
});
