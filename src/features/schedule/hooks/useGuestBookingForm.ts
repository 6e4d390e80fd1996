import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type FormikProps, useFormik } from 'formik';
import { t } from 'i18next';
import { useState } from 'react';
import { object } from 'yup';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { GuestBookingRequest, LocalDate, Slot } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { showSuccessToast } from '@/utils/feedback';
import { optionalPhoneSchema } from '@/utils/validation';

const guestSchema = object({ guestPhone: optionalPhoneSchema });

interface SlotSelection {
  serviceId: string;
  date: LocalDate;
  /** Without it, the first free slot is selected. */
  startAt?: string;
}

interface GuestBookingFormState {
  form: FormikProps<{ guestName: string; guestPhone: string; note: string }>;
  selection: SlotSelection;
  setSelection: (selection: SlotSelection) => void;
  slotsQuery: UseQueryResult<Slot[]>;
  selectedSlot: Slot | undefined;
  mutation: { isPending: boolean; isSuccess: boolean };
}

export function useGuestBookingForm(initialSelection: SlotSelection): GuestBookingFormState {
  const api = useApi();
  const [selection, setSelection] = useState(initialSelection);
  const { serviceId, date, startAt } = selection;

  const slotsQuery = useQuery({
    queryKey: ['slots', 'staff', serviceId, date],
    queryFn: async () =>
      (await readBody(api.GET('/staff/slots', { params: { query: { serviceId, date } } }))).items,
    gcTime: 0,
  });
  const selectedSlot = slotsQuery.data?.find((slot) => startAt === undefined || slot.startAt === startAt);

  const mutation = useIdempotentMutation({
    mutationFn: (body: GuestBookingRequest, header) =>
      api.POST('/staff/bookings', { params: { header }, body }),
    onSuccess: () => showSuccessToast(t('schedule.guest.success')),
  });

  const form = useFormik({
    initialValues: { guestName: '', guestPhone: '', note: '' },
    validationSchema: guestSchema,
    onSubmit: (values) => {
      if (!selectedSlot) return;
      // A retry must not move on to the next free slot.
      setSelection({ serviceId, date, startAt: selectedSlot.startAt });
      const guestName = values.guestName.trim() || t('schedule.guest.defaultName');
      mutation.mutate({ ...values, guestName, serviceId, startAt: selectedSlot.startAt });
    },
  });

  return { form, selection, setSelection, slotsQuery, selectedSlot, mutation };
}
