import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDiscount } from '@/features/offers/utils/formatDiscount';

import { AppliedDeductionRow, DeductionActionRow } from './DeductionRows';
import type { CheckoutDraft } from '../hooks/useCheckoutDraft';
import { useVisitOfferClaims } from '../hooks/useStaffVisits';

interface Props {
  draft: CheckoutDraft;
  offerCents: number | undefined;
}

/** The applied offer claim, or else each claim that the checked-in customer can use. */
export function OfferClaimRows({ draft, offerCents }: Props): ReactElement {
  const { t } = useTranslation();
  const { visitId, offerClaimId } = draft.request;
  const { data: claims = [], isLoadingError, refetch } = useVisitOfferClaims(visitId);

  if (offerClaimId) {
    const appliedClaim = claims.find((claim) => claim.id === offerClaimId);
    return (
      <AppliedDeductionRow
        icon="pricetag-outline"
        label={appliedClaim?.title ?? t('checkout.totals.offer')}
        caption={appliedClaim && formatDiscount(appliedClaim)}
        amountCents={offerCents}
        onRemove={() => draft.updateDeductions({ offerClaimId: undefined })}
      />
    );
  }
  if (isLoadingError) {
    return (
      <DeductionActionRow
        icon="refresh"
        label={t('checkout.deductions.reloadOffers')}
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <>
      {claims.map((claim) => (
        <DeductionActionRow
          key={claim.id}
          icon="pricetag-outline"
          label={t('checkout.deductions.applyOffer', { title: claim.title, discount: formatDiscount(claim) })}
          onPress={() => draft.updateDeductions({ offerClaimId: claim.id })}
        />
      ))}
    </>
  );
}
