import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import type { ScreenProps } from '@/types/routes';

import { OfferForm } from '../components/OfferForm';
import { StaffSalonScreen } from '../components/StaffSalonScreen';
import { useStaffOffer } from '../hooks/useStaffOffers';

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>): ReactElement {
  const { t } = useTranslation();
  const offerId = route.params?.offerId;
  const offerQuery = useStaffOffer(offerId);
  const isNew = !offerId || offerQuery.data?.status === 'ended';

  return (
    <StaffSalonScreen title={isNew ? t('salonEditor.offers.add') : t('salonEditor.offers.editTitle')}>
      {(salon) =>
        offerId ? (
          <QueryContent
            query={offerQuery}
            skeleton={<SkeletonBlocks heights={[266, 44, 80, 100]} hasGutter />}
          >
            {(offer) => <OfferForm salon={salon} offer={offer} />}
          </QueryContent>
        ) : (
          <OfferForm salon={salon} />
        )
      }
    </StaffSalonScreen>
  );
}
