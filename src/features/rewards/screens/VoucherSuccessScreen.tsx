import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { SuccessLayout } from '@/components/layout/SuccessLayout';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/types/routes';
import { formatDate } from '@/utils/dateFormat';

import { CodePanel } from '../components/CodePanel';
import { useVoucher } from '../hooks/useVouchers';
import { formatRewardValue } from '../utils/tiers';

export function VoucherSuccessScreen({ navigation, route }: ScreenProps<'VoucherSuccess'>): ReactElement {
  const { t } = useTranslation();
  const { voucherId } = route.params;
  return (
    <QueryScreen query={useVoucher(voucherId)} skeletonHeights={[180, 96, 80]}>
      {(voucher) => (
        <SuccessLayout
          figure={
            <Text variant="balance" color="gold" align="center">
              {formatRewardValue(voucher)}
            </Text>
          }
          title={t('rewards.redeem.successTitle')}
          message={t('rewards.redeem.successMessage', {
            date: formatDate(voucher.expiresAt, 'monthDayYear'),
          })}
          primaryAction={{
            label: t('rewards.redeem.viewVoucher'),
            onPress: () => navigation.replace('VoucherDetail', { voucherId }),
          }}
          secondaryAction={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        >
          <CodePanel code={voucher.code} />
        </SuccessLayout>
      )}
    </QueryScreen>
  );
}
