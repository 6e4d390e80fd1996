import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { FormIntro } from '@/components/form/FormIntro';
import { ActionBar } from '@/components/layout/ActionBar';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';

import { DeletionEffectsCard } from '../components/DeletionEffectsCard';
import { useDeleteAccount, useDeletionPreview } from '../hooks/useAccountDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const previewQuery = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('profile.deletion.title')} />
      <ScrollContent>
        <FormIntro
          icon="trash-outline"
          title={t('profile.deletion.introTitle')}
          message={t('profile.deletion.introMessage')}
        />
        <QueryContent query={previewQuery} skeleton={<SkeletonBlocks heights={[260]} />} isCompact>
          {(preview) => <DeletionEffectsCard preview={preview} />}
        </QueryContent>
      </ScrollContent>
      <ActionBar>
        <Button
          variant="destructive"
          label={t('profile.deletion.action')}
          isDisabled={!previewQuery.data}
          requiresNetwork
          onPress={() => setIsSheetOpen(true)}
        />
      </ActionBar>
      {isSheetOpen && (
        <ConfirmSheet
          title={t('profile.deletion.confirmTitle')}
          message={t('profile.deletion.confirmMessage')}
          confirmLabel={t('profile.deletion.confirm')}
          dismissLabel={t('profile.deletion.dismiss')}
          isDestructive
          mutation={deleteAccount}
          onConfirm={deleteAccount.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
