import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Layout';
import { GradientPanel } from '@/components/shared/GradientPanel';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import { countDaysUntil } from '@/features/bookings/utils/bookingFormat';
import { NextTierText } from '@/features/rewards/components/NextTierText';
import { useRewards } from '@/features/rewards/hooks/useRewards';
import { calculateTierProgress, findUnlockedTier, formatRewardValue } from '@/features/rewards/utils/tiers';
import type { Visit } from '@/services/api/schema';
import { formatInteger } from '@/utils/numberFormat';

/** The current balance. It is attributed to `visit` only on the day of that visit. */
export function BalancePanel({ visit }: { visit: Visit }): ReactElement | null {
  const { t } = useTranslation();
  const { data: rewards } = useRewards();
  if (!rewards) return null;

  const isToday = countDaysUntil(visit.localCreatedAt) === 0;
  const unlockedTier = isToday ? findUnlockedTier(rewards, visit.pointsAwarded) : undefined;
  return (
    <GradientPanel>
      <Row gap="md" justify="space-between" accessible>
        <Text variant="bodySmall" color="onGradient">
          {t(isToday ? 'visits.approved.newBalance' : 'rewards.balance')}
        </Text>
        <Text variant="headline" color="onGradient">
          {formatInteger(rewards.pointsBalance)}
        </Text>
      </Row>
      <ProgressBar fraction={calculateTierProgress(rewards)} isOnGradient />
      {unlockedTier ? (
        <Row gap="sm">
          <Icon name="lock-open-outline" size={18} color="gold" />
          <Text variant="bodySmallBold" color="onGradient">
            {t('visits.approved.unlockedTier', { reward: formatRewardValue(unlockedTier) })}
          </Text>
        </Row>
      ) : (
        <NextTierText rewards={rewards} />
      )}
    </GradientPanel>
  );
}
