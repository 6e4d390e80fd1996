import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/form/Chip';
import { EditorForm } from '@/components/form/EditorForm';
import { FormTextField } from '@/components/form/FormTextField';
import { Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { ScreenProps } from '@/types/routes';

import { RemovalButton } from '../components/RemovalButton';
import { useArchiveService } from '../hooks/useArchiveService';
import { useServiceForm } from '../hooks/useServiceForm';

const presetDurationsMin = ['15', '30', '45', '60', '75', '90', '120'];

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>): ReactElement {
  const { t } = useTranslation();
  const service = route.params?.service;
  const { form, saveService } = useServiceForm(service);
  const archiveService = useArchiveService();

  return (
    <Screen>
      <ScreenHeader title={service ? t('salonEditor.services.edit') : t('salonEditor.services.add')} />
      <EditorForm
        form={form}
        isSaving={saveService.isPending}
        isComplete={saveService.isSuccess || archiveService.isSuccess}
      >
        <FormTextField
          form={form}
          name="name"
          label={t('salonEditor.services.name')}
          placeholder={t('salonEditor.services.namePlaceholder')}
          maxLength={60}
        />
        <FormTextField
          form={form}
          name="priceText"
          label={t('salonEditor.services.price')}
          hint={service && t('salonEditor.services.priceHint')}
          prefix="$"
          inputMode="decimal"
          maxLength={12}
        />
        <FormTextField
          form={form}
          name="durationText"
          label={t('salonEditor.services.duration')}
          icon="time-outline"
          inputMode="numeric"
          maxLength={12}
        />
        <Row gap="sm" wraps>
          {presetDurationsMin.map((durationMin) => (
            <Chip
              key={durationMin}
              label={t('salonEditor.services.minutes', { durationMin })}
              isSelected={form.values.durationText === durationMin}
              onPress={() => void form.setFieldValue('durationText', durationMin)}
            />
          ))}
        </Row>
        {service && (
          <RemovalButton textKey="services.archive" mutation={archiveService} variables={service.id} />
        )}
      </EditorForm>
    </Screen>
  );
}
