import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { useVouchers } from '@/features/rewards/hooks/useVouchers';
import { formatCompactCents } from '@/utils/numberFormat';

export function VoucherHint(): ReactElement | null {
  const { t } = useTranslation();
  const voucher = useVouchers().data?.find(({ isReserved }) => !isReserved);
  if (!voucher) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="ticket-outline" />}
        title={t('bookings.time.voucherTitle', { value: formatCompactCents(voucher.valueCents) })}
        subtitle={t('bookings.time.voucherMessage')}
      />
    </ListCard>
  );
}
