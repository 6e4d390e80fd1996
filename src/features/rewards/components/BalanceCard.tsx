import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Artwork } from '@/components/shared/Artwork';
import { CountUpText } from '@/components/shared/CountUpText';
import { Gradient } from '@/components/shared/Gradient';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import type { Rewards } from '@/services/api/schema';
import { radius, spacing } from '@/theme';
import { formatInteger } from '@/utils/numberFormat';
import balanceCardNails from '@assets/artwork/balance-card-nails.png';

import { NextTierText } from './NextTierText';
import { calculateTierProgress } from '../utils/tiers';

export const BALANCE_CARD_HEIGHT = 158;
const PADDING = 20;

interface Props {
  rewards: Rewards;
  action: ReactNode;
}

export function BalanceCard({ rewards, action }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('rewards.balance');
  return (
    <Gradient style={styles.card}>
      <Row align="flex-start">
        <Column
          accessible
          role="group"
          aria-label={`${label}: ${formatInteger(rewards.pointsBalance)}`}
          style={styles.balance}
        >
          <Text variant="label" color="onGradientVariant">
            {label}
          </Text>
          <CountUpText
            variant="balance"
            color="onGradient"
            value={rewards.pointsBalance}
            format={formatInteger}
          />
        </Column>
        {/* The artwork shrinks to the width that the balance leaves. */}
        <View style={styles.artworkArea}>
          <Artwork source={balanceCardNails} style={styles.artwork} />
        </View>
      </Row>
      <Row gap="lg" align="flex-end" wraps style={styles.footer}>
        <Column gap="sm" style={styles.progress}>
          <NextTierText rewards={rewards} />
          <ProgressBar fraction={calculateTierProgress(rewards)} isOnGradient />
        </Column>
        {action}
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.xl },
  balance: { paddingTop: PADDING, paddingLeft: PADDING },
  artworkArea: { flex: 1, maxWidth: 190, marginLeft: 'auto' },
  artwork: { position: 'absolute', width: '100%', aspectRatio: 570 / 348 },
  footer: { padding: PADDING, paddingTop: spacing.sm },
  progress: { flexGrow: 1, flexBasis: '42%' },
});
