import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/shared/Icon';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Touchable } from '@/components/shared/Touchable';
import { useOfferClaims } from '@/features/offers/hooks/useOfferClaims';
import { formatDiscount } from '@/features/offers/utils/formatDiscount';
import { useVouchers } from '@/features/rewards/hooks/useVouchers';
import { formatDate } from '@/utils/dateFormat';
import { playSelectionHaptic } from '@/utils/feedback';
import { formatCompactCents } from '@/utils/numberFormat';

import type { BookingDraft } from '../hooks/useBookingFlow';

interface Props {
  salonId: string;
  draft: BookingDraft;
  onChange: (changes: Partial<BookingDraft>) => void;
}

/** The vouchers and this salon's offer claims that no other booking holds. A booking takes one of each. */
export function DiscountOptions({
  salonId,
  draft: { voucherId, offerClaimId },
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const vouchers = (useVouchers().data ?? []).filter(({ id, isReserved }) => !isReserved || id === voucherId);
  const claims = (useOfferClaims().data ?? []).filter(
    ({ id, salon, isReserved }) => salon.id === salonId && (!isReserved || id === offerClaimId),
  );
  if (vouchers.length + claims.length === 0) return null;

  return (
    <ListCard>
      {claims.map((claim) => (
        <DiscountOption
          key={claim.id}
          icon="pricetag-outline"
          title={formatDiscount(claim)}
          subtitle={claim.title}
          isChecked={claim.id === offerClaimId}
          onChange={(isChecked) => onChange({ offerClaimId: isChecked ? claim.id : undefined })}
        />
      ))}
      {vouchers.map((voucher) => (
        <DiscountOption
          key={voucher.id}
          icon="ticket-outline"
          title={t('bookings.review.voucher', { value: formatCompactCents(voucher.valueCents) })}
          subtitle={t('rewards.voucher.expiresOn', { date: formatDate(voucher.expiresAt, 'monthDay') })}
          isChecked={voucher.id === voucherId}
          onChange={(isChecked) => onChange({ voucherId: isChecked ? voucher.id : undefined })}
        />
      ))}
    </ListCard>
  );
}

interface OptionProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function DiscountOption({ icon, title, subtitle, isChecked, onChange }: OptionProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={handlePress}>
      <ListRow
        leading={<IconBadge icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isChecked ? 'primary' : 'onSurfaceVariant'}
          />
        }
      />
    </Touchable>
  );
}
