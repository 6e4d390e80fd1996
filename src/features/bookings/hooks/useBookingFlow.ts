import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { hasErrorCode } from '@/services/api/ApiError';
import type { LocalDate, Salon, Service, Slot } from '@/services/api/schema';
import type { CustomerRoutes } from '@/types/customerRoutes';

import { useCreateBooking } from './useBookingMutations';

export const bookingSteps = ['service', 'time', 'review'] as const;
export type BookingStep = (typeof bookingSteps)[number];

export interface BookingDraft {
  serviceId?: string;
  date?: LocalDate;
  slot?: Slot;
  voucherId?: string;
  offerClaimId?: string;
  tryOnId?: string;
  note: string;
}

export interface BookingFlow {
  step: BookingStep;
  setStep: (step: BookingStep) => void;
  /** True when going back leaves the screen instead of showing the previous step. */
  isFirstStep: boolean;
  service: Service | undefined;
  selectService: (serviceId: string) => void;
  draft: BookingDraft;
  updateDraft: (changes: Partial<BookingDraft>) => void;
  isSubmitting: boolean;
  submitBooking: () => void;
}

export function useBookingFlow(salon: Salon, params: CustomerRoutes['Book']): BookingFlow {
  const navigation = useNavigation();
  const createBooking = useCreateBooking();
  const [draft, setDraft] = useState<BookingDraft>({
    ...params,
    date: params.slot?.localStart.date,
    note: '',
  });
  const [selectedStep, setStep] = useState<BookingStep>(params.slot ? 'review' : 'time');
  const service = salon.services.find(({ id }) => id === draft.serviceId);
  // This also covers a repeated booking whose service has been archived.
  const step = service ? selectedStep : 'service';
  const isFirstStep = step === 'service' || (step === 'time' && draft.serviceId === params.serviceId);

  usePreventRemove(!isFirstStep, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setStep(step === 'review' ? 'time' : 'service');
    else navigation.dispatch(action);
  });

  function updateDraft(changes: Partial<BookingDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function selectService(serviceId: string): void {
    if (serviceId !== draft.serviceId) updateDraft({ serviceId, slot: undefined });
    setStep('time');
  }

  function submitBooking(): void {
    const { serviceId, slot, voucherId, offerClaimId, tryOnId, note } = draft;
    if (!serviceId || !slot) return;
    createBooking.mutate(
      { serviceId, startAt: slot.startAt, voucherId, offerClaimId, tryOnId, note },
      {
        onSuccess: ({ id }) => navigation.dispatch(StackActions.replace('BookingSuccess', { bookingId: id })),
        onError: (error) => {
          if (!hasErrorCode(error, 'slot_taken', 'slot_unavailable', 'booking_overlap')) return;
          updateDraft({ slot: undefined });
          setStep('time');
        },
      },
    );
  }

  const isSubmitting = createBooking.isPending;
  return {
    step,
    setStep,
    isFirstStep,
    service,
    selectService,
    draft,
    updateDraft,
    isSubmitting,
    submitBooking,
  };
}
