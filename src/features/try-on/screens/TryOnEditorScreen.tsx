import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/shared/IconButton';
import { hasErrorCode } from '@/services/api/ApiError';
import type { ScreenProps } from '@/types/routes';
import { getErrorMessage } from '@/utils/feedback';

import { FailureNotice } from '../components/FailureNotice';
import { ManicurePicker } from '../components/ManicurePicker';
import { NoHandPanel } from '../components/NoHandPanel';
import { PreviewPanel } from '../components/PreviewPanel';
import { PreviewStage } from '../components/PreviewStage';
import { ShareTryOnButton } from '../components/ShareTryOnButton';
import { TryOnActionBar } from '../components/TryOnActionBar';
import { useDesigns } from '../hooks/useDesigns';
import { useManicure } from '../hooks/useManicure';
import { usePreview } from '../hooks/usePreview';

export function TryOnEditorScreen({ navigation, route }: ScreenProps<'TryOnEditor'>): ReactElement {
  const { t } = useTranslation();
  const { photo, initialTryOn } = route.params;
  const designsQuery = useDesigns();
  const [manicure, changeManicure] = useManicure(designsQuery.data?.[0], initialTryOn);
  const { currentTryOn, visibleTryOn, isRendering, error, retryRender } = usePreview(route.params, manicure);
  const isHandMissing = hasErrorCode(error, 'no_hand_detected');

  const headerActions = visibleTryOn && (
    <Row gap="sm">
      <IconButton
        icon="move"
        label={t('tryOn.adjust.title')}
        onPress={() =>
          navigation.navigate('AdjustNails', {
            photo,
            nailBoxes: route.params.nailBoxes ?? visibleTryOn.nailBoxes,
          })
        }
      />
      <ShareTryOnButton tryOn={visibleTryOn} />
    </Row>
  );
  const failureNotice = error && (
    <FailureNotice
      icon="alert"
      title={t('tryOn.editor.failed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: retryRender }}
    />
  );

  return (
    <Screen variant="fullBleed">
      <PreviewStage
        photo={photo}
        tryOn={visibleTryOn}
        isRendering={isRendering}
        header={<ScreenHeader dismissal="close" trailing={headerActions} />}
        notice={isHandMissing ? null : failureNotice}
      />
      {isHandMissing ? (
        <NoHandPanel photo={photo} />
      ) : (
        <>
          <PreviewPanel>
            <ManicurePicker designsQuery={designsQuery} manicure={manicure} onChange={changeManicure} />
          </PreviewPanel>
          <TryOnActionBar tryOn={currentTryOn} />
        </>
      )}
    </Screen>
  );
}
