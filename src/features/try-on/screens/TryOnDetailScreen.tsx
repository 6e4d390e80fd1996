import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/shared/IconButton';
import type { TryOn } from '@/services/api/schema';
import type { ScreenProps } from '@/types/routes';

import { DeleteTryOnSheet } from '../components/DeleteTryOnSheet';
import { PreviewPanel } from '../components/PreviewPanel';
import { PreviewStage } from '../components/PreviewStage';
import { ShareTryOnButton } from '../components/ShareTryOnButton';
import { TryOnActionBar } from '../components/TryOnActionBar';
import { TryOnSummary } from '../components/TryOnSummary';
import { useTryOn } from '../hooks/useTryOns';

export function TryOnDetailScreen({ route }: ScreenProps<'TryOnDetail'>): ReactElement {
  const query = useTryOn(route.params.tryOnId);
  return (
    <QueryScreen query={query} skeletonHeights={[420, 72, 52]}>
      {(tryOn) => <TryOnDetail tryOn={tryOn} />}
    </QueryScreen>
  );
}

function TryOnDetail({ tryOn }: { tryOn: TryOn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const headerActions = (
    <Row gap="sm">
      <IconButton
        icon="trash-outline"
        label={t('tryOn.delete.action')}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      <ShareTryOnButton tryOn={tryOn} />
    </Row>
  );
  return (
    <Screen variant="fullBleed">
      <PreviewStage
        photo={tryOn.sourcePhoto}
        tryOn={tryOn}
        header={<ScreenHeader trailing={headerActions} />}
      />
      <PreviewPanel>
        <TryOnSummary tryOn={tryOn} />
      </PreviewPanel>
      <TryOnActionBar tryOn={tryOn} />
      {isDeleteSheetOpen && (
        <DeleteTryOnSheet
          tryOnId={tryOn.id}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
