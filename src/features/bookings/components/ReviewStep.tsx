import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { formatAddress } from '@/features/salons/utils/salonFormat';
import { useTryOn } from '@/features/try-on/hooks/useTryOns';
import type { Salon, Service, Slot } from '@/services/api/schema';
import { formatDate, formatTimeRange } from '@/utils/dateFormat';
import { getErrorMessage } from '@/utils/feedback';

import { DesignRow } from './DesignRow';
import { DiscountOptions } from './DiscountOptions';
import { PriceSummary } from './PriceSummary';
import type { BookingFlow } from '../hooks/useBookingFlow';
import { useBookingPrice } from '../hooks/useBookingPrice';

const MAX_NOTE_LENGTH = 500;

interface Props {
  salon: Salon;
  service: Service;
  slot: Slot;
  flow: BookingFlow;
}

export function ReviewStep({
  salon,
  service,
  slot,
  flow: { draft, updateDraft, setStep },
}: Props): ReactElement {
  const { t } = useTranslation();
  const { voucherId, offerClaimId, tryOnId } = draft;
  const priceQuery = useBookingPrice({
    serviceId: service.id,
    startAt: slot.startAt,
    voucherId,
    offerClaimId,
  });

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="color-palette-outline" />}
          title={service.name}
          subtitle={formatAddress(salon)}
          onPress={() => setStep('service')}
        />
        <ListRow
          leading={<IconBadge icon="calendar-outline" />}
          title={formatDate(slot.localStart.date, 'full')}
          subtitle={formatTimeRange(slot.localStart, slot.localEnd)}
          onPress={() => setStep('time')}
        />
        {tryOnId !== undefined && <TryOnRow tryOnId={tryOnId} />}
      </ListCard>
      <DiscountOptions salonId={salon.id} draft={draft} onChange={updateDraft} />
      <FieldError message={priceQuery.error && getErrorMessage(priceQuery.error)} />
      {priceQuery.isLoading && <SkeletonBlocks heights={[98]} />}
      {priceQuery.data && (
        <ListCard>
          <PriceSummary serviceName={service.name} price={priceQuery.data} isPayable />
        </ListCard>
      )}
      <TextField
        label={t('bookings.review.note')}
        placeholder={t('bookings.review.notePlaceholder')}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('bookings.review.terms')}
      </Text>
    </>
  );
}

function TryOnRow({ tryOnId }: { tryOnId: string }): ReactElement | null {
  const { data: tryOn } = useTryOn(tryOnId);
  return tryOn ? <DesignRow design={{ ...tryOn.design, shape: tryOn.shape, length: tryOn.length }} /> : null;
}
