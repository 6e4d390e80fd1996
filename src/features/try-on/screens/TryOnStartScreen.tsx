import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { IconButton } from '@/components/shared/IconButton';
import { getErrorMessage } from '@/utils/feedback';

import { FailureNotice } from '../components/FailureNotice';
import { LatestTryOns } from '../components/LatestTryOns';
import { OwnPhotoSection } from '../components/OwnPhotoSection';
import { SampleHandRow } from '../components/SampleHandRow';
import { useDesigns } from '../hooks/useDesigns';
import { useHandPhotoUpload } from '../hooks/useHandPhotoUpload';
import { useTryOns } from '../hooks/useTryOns';

export function TryOnStartScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tryOnsQuery = useTryOns();
  // With the catalogue cached, the editor requests its first preview as soon as it opens.
  useDesigns();
  const upload = useHandPhotoUpload((photo) => navigation.navigate('TryOnEditor', { photo }));
  const uploadingPhoto = upload.isPending ? upload.variables : undefined;

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.tryOn')}
        trailing={
          <IconButton
            icon="albums-outline"
            label={t('tryOn.gallery.title')}
            onPress={() => navigation.navigate('TryOnGallery')}
          />
        }
      />
      <ScrollContent onRefresh={tryOnsQuery.refetch}>
        <OwnPhotoSection uploadingOrigin={uploadingPhoto?.origin} onSelect={upload.mutate} />
        {upload.isError && (
          <FailureNotice
            icon="cloud-upload-outline"
            title={t('tryOn.start.uploadFailed')}
            message={getErrorMessage(upload.error)}
            action={{ label: t('common.retry'), onPress: () => upload.mutate(upload.variables) }}
          />
        )}
        <Column gap="md">
          <SectionHeader title={t('tryOn.samples.title')} />
          <SampleHandRow
            isDisabled={upload.isPending}
            uploadingAssetId={uploadingPhoto?.origin === 'sample' ? uploadingPhoto.assetId : undefined}
            onSelect={(assetId) => upload.mutate({ origin: 'sample', assetId })}
          />
        </Column>
        <LatestTryOns tryOns={tryOnsQuery.data ?? []} />
      </ScrollContent>
    </Screen>
  );
}
