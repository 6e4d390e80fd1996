import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorForm } from '@/components/form/EditorForm';
import { FormIntro } from '@/components/form/FormIntro';
import { Column } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import type { LocalDate } from '@/services/api/schema';
import { toLocalDate } from '@/utils/dateFormat';

import { DateField } from '../components/DateTimeFields';
import { StaffSalonScreen } from '../components/StaffSalonScreen';
import { useCreateClosure } from '../hooks/useClosures';

export function ClosureFormScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffSalonScreen title={t('salonEditor.closures.add')}>
      {(salon) => <ClosureForm today={salon.today} />}
    </StaffSalonScreen>
  );
}

function ClosureForm({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const createClosure = useCreateClosure();
  const tomorrow = toLocalDate(addDays(parseISO(today), 1));
  const form = useFormik({
    initialValues: { startDate: tomorrow, endDate: tomorrow },
    onSubmit: (values) => createClosure.mutate(values),
  });
  const { startDate, endDate } = form.values;

  function handleStartChange(date: LocalDate): void {
    const isSingleDay = startDate === endDate || date > endDate;
    void form.setValues({ startDate: date, endDate: isSingleDay ? date : endDate });
  }

  return (
    <EditorForm form={form} isSaving={createClosure.isPending} isComplete={createClosure.isSuccess}>
      <FormIntro
        icon="moon-outline"
        title={t('salonEditor.closures.formTitle')}
        message={t('salonEditor.closures.formMessage')}
      />
      <Column gap="sm">
        <Text variant="bodySmallBold">{t('salonEditor.closures.startDate')}</Text>
        <DateField
          label={t('salonEditor.closures.startDate')}
          date={startDate}
          minDate={today}
          onChange={handleStartChange}
        />
      </Column>
      <Column gap="sm">
        <Text variant="bodySmallBold">{t('salonEditor.closures.endDate')}</Text>
        <DateField
          label={t('salonEditor.closures.endDate')}
          date={endDate}
          minDate={startDate}
          onChange={(date) => void form.setFieldValue('endDate', date)}
        />
      </Column>
    </EditorForm>
  );
}
