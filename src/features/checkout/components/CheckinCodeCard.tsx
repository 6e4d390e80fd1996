import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { hasQueryFailed, QueryFailure } from '@/components/feedback/QueryFailure';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Column } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { QrCode } from '@/components/shared/QrCode';
import { Text } from '@/components/shared/Text';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { spacing, typography } from '@/theme';

import { useCheckinCode } from '../hooks/useCheckinCode';

const MIN_QR_SIZE = 136;
const MAX_QR_SIZE = 260;
/** The height of everything on the screen but the QR code. */
const SURROUNDING_HEIGHT = 480;

/** Keeps the screen awake while it is mounted. A code that failed to rotate is hidden, because it expires. */
export function CheckinCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const codeQuery = useCheckinCode();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const qrSize = Math.max(MIN_QR_SIZE, Math.min(MAX_QR_SIZE, (width * 2) / 3, height - SURROUNDING_HEIGHT));

  function renderContent(): ReactElement {
    if (hasQueryFailed(codeQuery)) return <QueryFailure query={codeQuery} isCompact />;
    if (!codeQuery.data) return <SkeletonBlocks heights={[qrSize, 56, 16]} hasGutter />;

    const { code, link, rotatesInMs, rotationPeriodMs } = codeQuery.data;
    return (
      <>
        <QrCode content={link} label={t('checkout.checkinCode.qrLabel')} size={qrSize} />
        <Column align="center">
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('checkout.checkinCode.enterCode')}
          </Text>
          <Text variant="balance" style={styles.digits}>
            {`${code.slice(0, 3)} ${code.slice(3)}`}
          </Text>
        </Column>
        <RotationCountdown rotatesAtMs={codeQuery.dataUpdatedAt + rotatesInMs} periodMs={rotationPeriodMs} />
      </>
    );
  }

  return (
    <Card gap="sm" style={styles.card}>
      {renderContent()}
    </Card>
  );
}

function RotationCountdown({
  rotatesAtMs,
  periodMs,
}: {
  rotatesAtMs: number;
  periodMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(rotatesAtMs);
  return (
    <Column gap="sm" style={styles.countdown}>
      <ProgressBar fraction={(remainingSeconds * 1000) / periodMs} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('checkout.checkinCode.countdown', { remainingSeconds })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 326, alignSelf: 'center', borderRadius: 32 },
  digits: { fontFamily: typography.subtitle.fontFamily, fontSize: 40, lineHeight: 50, letterSpacing: 2 },
  countdown: { paddingHorizontal: spacing.lg },
});
