import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { RewardTier } from '@/services/api/schema';
import { controlHeight, createStylesHook, radius, spacing } from '@/theme';
import { formatCompactCents, formatInteger } from '@/utils/numberFormat';

import { formatRewardValue } from '../utils/tiers';

interface Props {
  tier: RewardTier;
  onRedeem: () => void;
}

export function TierCard({ tier, onRedeem }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const isLocked = tier.missingPoints > 0;
  const redeemLabel = t('rewards.tier.redeemValue', { reward: formatRewardValue(tier) });
  const missingPointsText = t('rewards.tier.missingPoints', { points: formatInteger(tier.missingPoints) });

  return (
    <Card padding={isNarrowLayout ? 'lg' : 'sm'} gap="sm" style={isNarrowLayout ? styles.row : styles.tile}>
      <Column align={isNarrowLayout ? 'flex-start' : 'center'}>
        <Text variant="headline" color={isLocked ? 'onSurfaceVariant' : 'onSurface'}>
          {t('rewards.tier.value', { value: formatCompactCents(tier.valueCents) })}
        </Text>
        <Row gap="xs">
          {isLocked && <Icon name="lock-closed" size={12} color="onSurfaceVariant" />}
          <Text variant="caption" color="onSurfaceVariant">
            {t('rewards.points', { points: formatInteger(tier.pointsCost) })}
          </Text>
        </Row>
      </Column>
      {isLocked ? (
        <Row
          justify="center"
          accessible
          role="button"
          aria-disabled
          aria-label={`${redeemLabel}, ${missingPointsText}`}
          style={styles.missingPoints}
        >
          <Text variant="captionBold" color="onSurfaceVariant">
            {missingPointsText}
          </Text>
        </Row>
      ) : (
        <Button
          isCompact
          label={t('rewards.redeem.title')}
          accessibilityLabel={redeemLabel}
          requiresNetwork
          onPress={onRedeem}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { flexGrow: 1, minWidth: '31.5%', paddingTop: spacing.md },
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  missingPoints: {
    minWidth: 86,
    minHeight: controlHeight.compactButton,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
