import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorForm } from '@/components/form/EditorForm';
import { Text } from '@/components/shared/Text';
import type { WeeklyHours } from '@/services/api/schema';
import { showSuccessToast } from '@/utils/feedback';

import { DayHoursCard } from '../components/DayHoursCard';
import { StaffSalonScreen } from '../components/StaffSalonScreen';
import { useUpdateSalon } from '../hooks/useStaffSalon';
import { copyHoursToAllDays, toHoursValues, toWeeklyHours, validateHours } from '../utils/hoursForm';
import { formatWeekday, type Weekday, weekdays } from '../utils/weekdays';

export function SalonHoursScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.hours.title')}>
      {(salon) => <HoursForm hours={salon.hours} />}
    </StaffSalonScreen>
  );
}

function HoursForm({ hours }: { hours: WeeklyHours }): ReactElement {
  const { t } = useTranslation();
  const updateSalon = useUpdateSalon(t('salonEditor.hours.saved'));
  const form = useFormik({
    initialValues: toHoursValues(hours),
    enableReinitialize: true, // `hours` can come from the offline cache before the server's arrive.
    validate: validateHours,
    onSubmit: (values) => updateSalon.mutate({ hours: toWeeklyHours(values) }),
  });

  function handleCopy(weekday: Weekday): void {
    void form.setValues(copyHoursToAllDays(form.values, weekday));
    showSuccessToast(t('salonEditor.hours.copied'));
  }

  return (
    <EditorForm form={form} isSaving={updateSalon.isPending} isComplete={updateSalon.isSuccess}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {t('salonEditor.hours.intro')}
      </Text>
      {weekdays.map((weekday) => (
        <DayHoursCard
          key={weekday}
          dayName={formatWeekday(weekday)}
          hours={form.values[weekday]}
          errorMessage={form.errors[weekday]?.close}
          onChange={(dayHours) => void form.setFieldValue(weekday, dayHours)}
          onCopy={() => handleCopy(weekday)}
        />
      ))}
    </EditorForm>
  );
}
