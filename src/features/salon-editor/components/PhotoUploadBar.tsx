import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { ActionBar } from '@/components/layout/ActionBar';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import { controlHeight } from '@/theme';
import { showErrorToast } from '@/utils/feedback';

import { type PhotoPurpose, usePhotoBatchUpload } from '../hooks/usePhotoBatchUpload';

const MAX_BATCH_SIZE = 20;

interface Props {
  purpose: PhotoPurpose;
  /** How many more photos the collection accepts. */
  remainingCount: number;
}

export function PhotoUploadBar({ purpose, remainingCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { photos, links } = useServices();
  const isOnline = useIsOnline();
  const { requestPermission } = usePermission('camera');
  const { progress, failedUris, uploadPhotos } = usePhotoBatchUpload(purpose);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const isFull = remainingCount <= 0;

  async function uploadFromLibrary(): Promise<void> {
    await uploadPhotos(await photos.selectPhotos(Math.min(remainingCount, MAX_BATCH_SIZE)));
  }

  async function uploadFromCamera(): Promise<void> {
    const isGranted = (await requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    const uri = isGranted ? await photos.takePhoto() : null;
    if (uri) await uploadPhotos([uri]);
  }

  function handleOpenSettings(): void {
    setIsCameraDenied(false);
    void links.openSettings();
  }

  if (progress) {
    const { completedCount, totalCount } = progress;
    return (
      <ActionBar>
        <Column gap="sm" justify="center" style={styles.progress}>
          <Text variant="bodySmallBold" aria-live="polite">
            {t('salonEditor.upload.progress', { photoNumber: completedCount + 1, totalCount })}
          </Text>
          <ProgressBar fraction={(completedCount + 0.5) / totalCount} />
        </Column>
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {failedUris.length > 0 && !isFull && (
        <Row gap="sm">
          <Column flex={1}>
            <FieldError message={t('salonEditor.upload.failed', { count: failedUris.length })} />
          </Column>
          <Button
            variant="text"
            label={t('common.retry')}
            isCompact
            requiresNetwork
            onPress={() => void uploadPhotos(failedUris)}
          />
        </Row>
      )}
      {isFull && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('salonEditor.upload.full')}
        </Text>
      )}
      <Row gap="md">
        <IconButton
          variant="tonal"
          icon="camera-outline"
          label={t('salonEditor.upload.takePhoto')}
          isDisabled={isFull || !isOnline}
          onPress={() => void uploadFromCamera().catch(showErrorToast)}
        />
        <Column flex={1}>
          <Button
            icon="images-outline"
            label={t('salonEditor.upload.selectPhotos')}
            isDisabled={isFull}
            requiresNetwork
            onPress={() => void uploadFromLibrary().catch(showErrorToast)}
          />
        </Column>
      </Row>
      {isCameraDenied && (
        <ConfirmSheet
          title={t('common.scanner.denied.title')}
          message={t('salonEditor.upload.cameraDenied')}
          confirmLabel={t('common.openSettings')}
          onConfirm={handleOpenSettings}
          onClose={() => setIsCameraDenied(false)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: controlHeight.button },
});
