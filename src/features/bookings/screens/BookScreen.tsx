import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { useSalon } from '@/features/salons/hooks/useSalons';
import type { Salon } from '@/services/api/schema';
import type { CustomerRoutes } from '@/types/customerRoutes';
import type { ScreenProps } from '@/types/routes';
import { joinDetails } from '@/utils/joinDetails';
import { formatCompactCents } from '@/utils/numberFormat';

import { ReviewStep } from '../components/ReviewStep';
import { ServiceStep } from '../components/ServiceStep';
import { SlotActionBar } from '../components/SlotActionBar';
import { SlotPicker } from '../components/SlotPicker';
import { StepProgress } from '../components/StepProgress';
import { VoucherHint } from '../components/VoucherHint';
import { useBookingFlow } from '../hooks/useBookingFlow';

export function BookScreen({ route: { params } }: ScreenProps<'Book'>): ReactElement {
  return (
    <QueryScreen query={useSalon(params.salonId)} skeletonHeights={[32, 80, 96, 96]}>
      {(salon) => <BookingSteps key={salon.id} salon={salon} params={params} />}
    </QueryScreen>
  );
}

function BookingSteps({ salon, params }: { salon: Salon; params: CustomerRoutes['Book'] }): ReactElement {
  const { t } = useTranslation();
  const flow = useBookingFlow(salon, params);
  const { step, service, draft } = flow;

  return (
    <Screen>
      <ScreenHeader title={salon.name} />
      <StepProgress step={step} />
      <ScrollContent key={step}>
        <Text variant="headline" role="heading">
          {t(`bookings.${step}.title`)}
        </Text>
        {step === 'service' && <ServiceStep services={salon.services} onSelect={flow.selectService} />}
        {step === 'time' && service && (
          <>
            <SlotPicker
              search={{ salonId: salon.id, serviceId: service.id }}
              selection={draft}
              onChange={flow.updateDraft}
            />
            {!draft.voucherId && <VoucherHint />}
          </>
        )}
        {step === 'review' && service && draft.slot && (
          <ReviewStep salon={salon} service={service} slot={draft.slot} flow={flow} />
        )}
      </ScrollContent>
      {step === 'time' && service && (
        <SlotActionBar
          title={joinDetails(service.name, formatCompactCents(service.priceCents))}
          slot={draft.slot}
          submitLabel={t('common.continue')}
          onSubmit={() => flow.setStep('review')}
        />
      )}
      {step === 'review' && (
        <ActionBar>
          <Button
            label={t(salon.autoConfirm ? 'bookings.review.confirm' : 'bookings.review.request')}
            isPending={flow.isSubmitting}
            requiresNetwork
            onPress={flow.submitBooking}
          />
        </ActionBar>
      )}
      <DiscardGuard hasUnsavedEdits={flow.isFirstStep && draft.note.trim() !== ''} />
    </Screen>
  );
}
