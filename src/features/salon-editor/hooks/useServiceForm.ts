import { type FormikProps, useFormik } from 'formik';
import { t } from 'i18next';
import { object, string } from 'yup';

import { useApi } from '@/services/api/ApiProvider';
import type { Service, ServiceRequest } from '@/services/api/schema';
import { useIdempotentMutation } from '@/services/api/useIdempotentMutation';
import { showSuccessToast } from '@/utils/feedback';
import { formatCompactCents } from '@/utils/numberFormat';
import { parseCents } from '@/utils/parseCents';
import { requiredTextSchema } from '@/utils/validation';

import { isInRange, MAX_PRICE_CENTS, parseInteger } from '../utils/numberInput';

const serviceSchema = object({
  name: requiredTextSchema,
  durationText: string().test(
    'range',
    () => t('salonEditor.services.durationError'),
    (text = '') => isInRange(parseInteger(text), 5, 480),
  ),
  priceText: string().test(
    'range',
    () => t('salonEditor.services.priceError'),
    (text = '') => isInRange(parseCents(text), 0, MAX_PRICE_CENTS),
  ),
});

interface ServiceFormState {
  form: FormikProps<{ name: string; durationText: string; priceText: string }>;
  saveService: { isPending: boolean; isSuccess: boolean };
}

/** Edits `service`, or creates one when it is undefined. */
export function useServiceForm(service: Service | undefined): ServiceFormState {
  const api = useApi();
  const saveService = useIdempotentMutation({
    mutationFn: async (body: ServiceRequest, header) => {
      if (service) await api.PUT('/staff/services/{id}', { params: { path: { id: service.id } }, body });
      else await api.POST('/staff/services', { params: { header }, body });
    },
    onSuccess: () => showSuccessToast(t('salonEditor.services.saved')),
  });
  const form = useFormik({
    initialValues: {
      name: service?.name ?? '',
      durationText: String(service?.durationMin ?? 60),
      priceText: service ? formatCompactCents(service.priceCents).replace('$', '') : '',
    },
    validationSchema: serviceSchema,
    onSubmit: ({ name, durationText, priceText }) =>
      saveService.mutate({
        name,
        durationMin: parseInteger(durationText) ?? 0,
        priceCents: parseCents(priceText) ?? 0,
      }),
  });
  return { form, saveService };
}
