import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Chip } from '@/components/form/Chip';
import { FormTextField } from '@/components/form/FormTextField';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Row } from '@/components/layout/Layout';
import type { StaffBooking } from '@/services/api/schema';
import { requiredTextSchema } from '@/utils/validation';

import { useCancelStaffBooking } from '../hooks/useDecideBooking';
import { formatCustomerName } from '../utils/customerLabels';

const presetReasons = ['staffUnavailable', 'salonClosed', 'customerRequest'] as const;
const cancellationSchema = object({ reason: requiredTextSchema });

interface Props {
  booking: StaffBooking;
  onClose: () => void;
}

export function CancelReasonSheet({ booking, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const cancelBooking = useCancelStaffBooking(booking.id);
  const form = useFormik({
    initialValues: { reason: '' },
    validationSchema: cancellationSchema,
    onSubmit: ({ reason }) => cancelBooking.mutate(reason, { onSuccess: onClose }),
  });

  return (
    <ConfirmSheet
      title={t('schedule.cancel.title')}
      message={
        booking.isGuest
          ? t('schedule.cancel.guestMessage')
          : t('schedule.cancel.message', { name: formatCustomerName(booking.customerName) })
      }
      confirmLabel={t('schedule.cancel.confirm')}
      dismissLabel={t('schedule.cancel.dismiss')}
      isDestructive
      mutation={cancelBooking}
      onConfirm={form.handleSubmit}
      onClose={onClose}
    >
      <FormTextField form={form} name="reason" label={t('schedule.cancel.reason')} maxLength={200} />
      <Row gap="sm" wraps>
        {presetReasons.map((preset) => {
          const reason = t(`schedule.cancel.presets.${preset}`);
          return (
            <Chip
              key={preset}
              label={reason}
              isSelected={form.values.reason === reason}
              onPress={() => void form.setValues({ reason })}
            />
          );
        })}
      </Row>
    </ConfirmSheet>
  );
}
