import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { EditorForm } from '@/components/form/EditorForm';
import { FormTextField } from '@/components/form/FormTextField';
import { Switch } from '@/components/form/Switch';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import type { Salon } from '@/services/api/schema';
import { optionalPhoneSchema, requiredTextSchema } from '@/utils/validation';

import { CapacityCard } from '../components/CapacityCard';
import { StaffSalonScreen } from '../components/StaffSalonScreen';
import { useUpdateSalon } from '../hooks/useStaffSalon';

const settingsSchema = object({ phone: optionalPhoneSchema.concat(requiredTextSchema) });

export function SalonSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.settings.title')}>
      {(salon) => <SettingsForm salon={salon} />}
    </StaffSalonScreen>
  );
}

function SettingsForm({ salon }: { salon: Salon }): ReactElement {
  const { t } = useTranslation();
  const updateSalon = useUpdateSalon(t('salonEditor.settings.saved'));
  const form = useFormik({
    initialValues: { phone: salon.phone, slotCapacity: salon.slotCapacity, autoConfirm: salon.autoConfirm },
    enableReinitialize: true, // `salon` can come from the offline cache before the server's arrives.
    validationSchema: settingsSchema,
    onSubmit: (values) => updateSalon.mutate(values),
  });

  return (
    <EditorForm form={form} isSaving={updateSalon.isPending} isComplete={updateSalon.isSuccess}>
      <CapacityCard
        slotCapacity={form.values.slotCapacity}
        onChange={(slotCapacity) => void form.setFieldValue('slotCapacity', slotCapacity)}
      />
      <ListCard>
        <ListRow
          title={t('salonEditor.settings.autoConfirm')}
          subtitle={t('salonEditor.settings.autoConfirmHint')}
          trailing={
            <Switch
              label={t('salonEditor.settings.autoConfirm')}
              isOn={form.values.autoConfirm}
              onChange={(isOn) => void form.setFieldValue('autoConfirm', isOn)}
            />
          }
        />
      </ListCard>
      <FormTextField
        form={form}
        name="phone"
        label={t('salonEditor.settings.phone')}
        hint={t('salonEditor.settings.phoneHint')}
        icon="call-outline"
        inputMode="tel"
        maxLength={40}
      />
    </EditorForm>
  );
}
