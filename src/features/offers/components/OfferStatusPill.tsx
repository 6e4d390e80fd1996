import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/shared/Pill';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import type { Offer } from '@/services/api/schema';
import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

import { formatCountdown } from '../utils/formatCountdown';

export function OfferStatusPill({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { claimStatus, remainingClaimCount } = offer;
  if (claimStatus === 'claimed') return <Pill tone="success" icon="checkmark" label={t('offers.unlocked')} />;
  if (claimStatus === 'used') return <Pill label={t('errors.already_used')} />;
  if (offer.status === 'ended') return <Pill label={t('offers.ended')} />;
  if (remainingClaimCount === 0) return <Pill label={t('errors.sold_out')} />;

  const claimCountText =
    remainingClaimCount === undefined ? undefined : t('offers.remaining', { count: remainingClaimCount });
  if (offer.kind === 'flash') return <CountdownPill endsAt={offer.endsAt} claimCountText={claimCountText} />;
  const endText = t('offers.endsOn', { date: formatDate(offer.localEnd.date, 'monthDay') });
  return <Pill label={joinDetails(endText, claimCountText)} />;
}

function CountdownPill({
  endsAt,
  claimCountText,
}: {
  endsAt: string;
  claimCountText?: string;
}): ReactElement {
  const { t } = useTranslation();
  const time = formatCountdown(useRemainingSeconds(Date.parse(endsAt)));
  return (
    <Pill tone="error" icon="flash" label={joinDetails(t('offers.timeLeft', { time }), claimCountText)} />
  );
}
