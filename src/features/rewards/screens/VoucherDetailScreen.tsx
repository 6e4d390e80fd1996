import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { Gradient } from '@/components/shared/Gradient';
import { Pill } from '@/components/shared/Pill';
import { Text } from '@/components/shared/Text';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import type { Voucher } from '@/services/api/schema';
import { radius, spacing } from '@/theme';
import type { ScreenProps } from '@/types/routes';
import { formatDate } from '@/utils/dateFormat';
import { formatCompactCents } from '@/utils/numberFormat';

import { CodeCard } from '../components/CodeCard';
import { useVoucher } from '../hooks/useVouchers';
import { formatRewardValue } from '../utils/tiers';

export function VoucherDetailScreen({ route }: ScreenProps<'VoucherDetail'>): ReactElement {
  const { t } = useTranslation();
  const voucherQuery = useVoucher(route.params.voucherId);
  return (
    <Screen>
      <ScreenHeader title={t('rewards.voucher.title')} />
      <ScrollContent onRefresh={voucherQuery.refetch}>
        <QueryContent query={voucherQuery} skeleton={<SkeletonBlocks heights={[140, 340]} />}>
          {(voucher) => <VoucherDetail voucher={voucher} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function VoucherDetail({ voucher }: { voucher: Voucher }): ReactElement {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  const { status } = voucher;
  const date = formatDate(voucher.expiresAt, 'monthDayYear');

  if (status !== 'active') {
    return (
      <EmptyState
        icon={status === 'used' ? 'checkmark' : 'time'}
        title={t(`rewards.voucher.${status}.title`)}
        message={t(`rewards.voucher.${status}.message`, {
          value: formatCompactCents(voucher.valueCents),
          date,
        })}
      >
        <Button label={t('rewards.voucher.viewRewards')} onPress={() => openTab('Rewards')} />
      </EmptyState>
    );
  }

  return (
    <>
      <Gradient style={styles.summary}>
        <Text variant="balance" color="gold" align="center">
          {formatRewardValue(voucher)}
        </Text>
        <Text variant="bodySmall" color="onGradient" align="center">
          {t('rewards.voucher.expiresOn', { date })}
        </Text>
        {voucher.isReserved && (
          <Pill tone="photo" icon="calendar-outline" label={t('rewards.voucher.reserved')} />
        )}
      </Gradient>
      <CodeCard code={voucher.code} />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('rewards.voucher.terms')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl, borderRadius: radius.xl },
});
