import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { hasErrorCode } from '@/services/api/ApiError';
import type { Offer, OfferClaim } from '@/services/api/schema';
import { showSuccessToast } from '@/utils/feedback';

import { useClaimOffer } from '../hooks/useOfferClaims';

interface Props {
  offer: Offer;
  /** The customer's claim on the offer, while it is usable. */
  claim: OfferClaim | undefined;
}

/** The next step for an offer: unlock it, book with it, or book without it. */
export function OfferButton({ offer, claim }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const claimOffer = useClaimOffer();

  if (claim?.isReserved)
    return <Button variant="tonal" label={t('offers.viewBookings')} onPress={() => openTab('Bookings')} />;

  if (!offer.claimStatus && offer.status === 'active' && !hasErrorCode(claimOffer.error, 'sold_out')) {
    return (
      <Button
        variant={offer.remainingClaimCount === 0 ? 'tonal' : 'primary'}
        icon="lock-open-outline"
        label={t('offers.unlock')}
        isPending={claimOffer.isPending}
        requiresNetwork
        onPress={() => claimOffer.mutate(offer.id, { onSuccess: () => showSuccessToast(t('offers.saved')) })}
      />
    );
  }

  return (
    <Button
      variant={claim ? 'primary' : 'tonal'}
      label={t(claim ? 'offers.bookWithOffer' : 'salons.portfolio.book')}
      requiresNetwork
      onPress={() => navigation.navigate('Book', { salonId: offer.salon.id, offerClaimId: claim?.id })}
    />
  );
}
