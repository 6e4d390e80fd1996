import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import type { DeletionPreview } from '@/services/api/schema';
import { formatCompactCents, formatInteger } from '@/utils/numberFormat';

export function DeletionEffectsCard({ preview }: { preview: DeletionPreview }): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { pointsBalance, voucherCount, giftCardCount, futureBookingCount } = preview;

  return (
    <ListCard>
      {pointsBalance > 0 && (
        <ListRow
          leading={<IconBadge icon="sparkles-outline" tone="error" />}
          title={t('profile.deletion.points', { points: formatInteger(pointsBalance) })}
          subtitle={t('profile.deletion.lost')}
        />
      )}
      {voucherCount > 0 && (
        <ListRow
          leading={<IconBadge icon="ticket-outline" tone="error" />}
          title={t('profile.deletion.vouchers', {
            count: voucherCount,
            amount: formatCompactCents(preview.voucherValueCents),
          })}
          subtitle={t('profile.deletion.lost')}
        />
      )}
      {futureBookingCount > 0 && (
        <ListRow
          leading={<IconBadge icon="calendar-outline" tone="error" />}
          title={t('profile.deletion.bookings', { count: futureBookingCount })}
          subtitle={t('profile.deletion.bookingsEffect')}
        />
      )}
      {giftCardCount > 0 && (
        <ListRow
          leading={<IconBadge icon="gift-outline" tone="success" />}
          title={t('profile.deletion.giftCards', {
            count: giftCardCount,
            amount: formatCompactCents(preview.giftCardBalanceCents),
          })}
          subtitle={t('profile.deletion.giftCardsEffect')}
        />
      )}
      {role === 'staff' && (
        <ListRow
          leading={<IconBadge icon="storefront-outline" tone="error" />}
          title={t('profile.deletion.staffAccess')}
          subtitle={t('profile.deletion.staffAccessEffect')}
        />
      )}
      <ListRow
        leading={<IconBadge icon="person-outline" tone="neutral" />}
        title={t('profile.deletion.personalData')}
        subtitle={t('profile.deletion.personalDataEffect')}
      />
    </ListCard>
  );
}
