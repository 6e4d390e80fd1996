import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TryOn } from '@/services/api/schema';

import { useShareTryOn } from '../hooks/useTryOnActions';

export function ShareTryOnButton({ tryOn }: { tryOn: TryOn }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useShareTryOn();
  return (
    <IconButton
      icon="share-outline"
      label={t('tryOn.share')}
      isDisabled={!isOnline || share.isPending}
      onPress={() => share.mutate(tryOn)}
    />
  );
}
