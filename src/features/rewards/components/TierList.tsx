import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Row } from '@/components/layout/Layout';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import type { Rewards, RewardTier } from '@/services/api/schema';
import { formatInteger } from '@/utils/numberFormat';

import { TierCard } from './TierCard';
import { useCreateVoucher } from '../hooks/useVouchers';
import { formatRewardValue } from '../utils/tiers';

export function TierList({ rewards: { tiers, pointsBalance } }: { rewards: Rewards }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createVoucher = useCreateVoucher();
  const [selectedTier, setSelectedTier] = useState<RewardTier>();

  function closeConfirmation(): void {
    setSelectedTier(undefined);
    createVoucher.reset();
  }

  function redeemTier({ pointsCost }: RewardTier): void {
    createVoucher.mutate(
      { pointsCost },
      {
        onSuccess: ({ id }) => {
          setSelectedTier(undefined);
          navigation.navigate('VoucherSuccess', { voucherId: id });
        },
      },
    );
  }

  return (
    <Row gap="sm" align="stretch" wraps>
      {tiers.map((tier) => (
        <TierCard key={tier.pointsCost} tier={tier} onRedeem={() => setSelectedTier(tier)} />
      ))}
      {selectedTier && (
        <ConfirmSheet
          title={t('rewards.redeem.confirmTitle', { reward: formatRewardValue(selectedTier) })}
          message={t('rewards.redeem.confirmMessage')}
          confirmLabel={t('rewards.redeem.confirm', { points: formatInteger(selectedTier.pointsCost) })}
          mutation={createVoucher}
          onConfirm={() => redeemTier(selectedTier)}
          onClose={closeConfirmation}
        >
          <ListCard>
            <ListRow
              title={t('rewards.redeem.balanceBefore')}
              trailing={<Text>{formatInteger(pointsBalance)}</Text>}
            />
            <ListRow
              title={t('rewards.redeem.balanceAfter')}
              trailing={
                <Text variant="title">
                  {formatInteger(Math.max(pointsBalance - selectedTier.pointsCost, 0))}
                </Text>
              }
            />
          </ListCard>
        </ConfirmSheet>
      )}
    </Row>
  );
}
