import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useServices } from '@/services/ServicesContext';

import { ConsentCard } from './ConsentCard';
import { FailureNotice } from './FailureNotice';
import { PoseGuide } from './PoseGuide';
import type { HandPhoto } from '../hooks/useHandPhotoUpload';
import { type OwnPhoto, useOwnPhotoPicker } from '../hooks/useOwnPhotoPicker';

const photoButtons = [
  { origin: 'camera', icon: 'camera-outline', variant: 'primary' },
  { origin: 'library', icon: 'image-outline', variant: 'tonal' },
] as const;

interface Props {
  uploadingOrigin: HandPhoto['origin'] | undefined;
  onSelect: (photo: OwnPhoto) => void;
}

export function OwnPhotoSection({ uploadingOrigin, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const picker = useOwnPhotoPicker(onSelect);
  if (picker.isAwaitingConsent) {
    return <ConsentCard onAccept={picker.acceptConsent} onDecline={picker.declineConsent} />;
  }
  return (
    <>
      <PoseGuide />
      {picker.isCameraDenied && (
        <FailureNotice
          icon="camera-outline"
          title={t('common.scanner.denied.title')}
          message={t('tryOn.start.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: () => void links.openSettings() }}
        />
      )}
      <Column gap="sm">
        {photoButtons.map(({ origin, icon, variant }) => (
          <Button
            key={origin}
            variant={variant}
            icon={icon}
            label={t(`tryOn.start.${origin}`)}
            isPending={uploadingOrigin === origin}
            isDisabled={uploadingOrigin !== undefined && uploadingOrigin !== origin}
            requiresNetwork
            onPress={() => picker.requestPhoto(origin)}
          />
        ))}
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('tryOn.start.cameraPurpose')}
        </Text>
      </Column>
    </>
  );
}
