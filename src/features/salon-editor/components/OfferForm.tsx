import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorForm } from '@/components/form/EditorForm';
import { FormTextField } from '@/components/form/FormTextField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Column } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Text } from '@/components/shared/Text';
import type { Offer, OfferKind, Salon } from '@/services/api/schema';

import { OfferPeriodFields } from './OfferPeriodFields';
import { OfferPhotoField } from './OfferPhotoField';
import { OfferPreview } from './OfferPreview';
import { useSaveOffer } from '../hooks/useStaffOffers';
import { createOfferSchema } from '../utils/createOfferSchema';
import { defaultHourCounts, toOfferRequest, toOfferValues } from '../utils/offerForm';
import { addSalonHours } from '../utils/salonTime';

const offerKinds = ['standard', 'flash'] as const;
const discountTypes = ['percent', 'amount'] as const;

interface Props {
  salon: Salon;
  /** An ended offer only prefills a new one. */
  offer?: Offer;
}

export function OfferForm({ salon, offer }: Props): ReactElement {
  const { t } = useTranslation();
  const editedOffer = offer?.status === 'ended' ? undefined : offer;
  const claimCount = editedOffer?.claimCount ?? 0;
  const saveOffer = useSaveOffer(editedOffer?.id);
  const [initialValues] = useState(() => toOfferValues(offer, salon.timezone));
  const form = useFormik({
    initialValues,
    validationSchema: createOfferSchema(salon.timezone, claimCount),
    onSubmit: (values) => saveOffer.mutate(toOfferRequest(values, salon.timezone)),
  });
  const { values } = form;
  const isPercent = values.discountType === 'percent';

  function handleKindChange(kind: OfferKind): void {
    const end = editedOffer
      ? values.end
      : addSalonHours(values.start, defaultHourCounts[kind], salon.timezone);
    if (kind !== values.kind) void form.setValues({ ...values, kind, end });
  }

  return (
    <EditorForm
      form={form}
      submitLabel={editedOffer ? t('common.save') : t('salonEditor.offers.publish')}
      isSaving={saveOffer.isPending}
      isComplete={saveOffer.isSuccess}
    >
      <OfferPreview salon={salon} values={values} claimCount={claimCount} />
      <Column gap="sm">
        <SegmentedControl
          options={offerKinds.map((value) => ({ value, label: t(`salonEditor.offers.kind.${value}`) }))}
          selectedValue={values.kind}
          onSelect={handleKindChange}
        />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t(`salonEditor.offers.kindHint.${values.kind}`)}
        </Text>
      </Column>
      <FormTextField
        form={form}
        name="title"
        label={t('salonEditor.offers.name')}
        placeholder={t('salonEditor.offers.namePlaceholder')}
        maxLength={60}
      />
      <OfferPhotoField
        salon={salon}
        portfolioItemId={values.portfolioItemId}
        onSelect={(id) => void form.setFieldValue('portfolioItemId', id)}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('salonEditor.offers.description')}
        multiline
        maxLength={300}
      />
      <SectionHeader title={t('salonEditor.offers.discount')} />
      <SegmentedControl
        options={discountTypes.map((value) => ({
          value,
          label: t(`salonEditor.offers.discountType.${value}`),
        }))}
        selectedValue={values.discountType}
        onSelect={(discountType) => void form.setFieldValue('discountType', discountType)}
      />
      <FormTextField
        form={form}
        name="discountText"
        label={t(`salonEditor.offers.discountType.${values.discountType}`)}
        isLabelInside
        hint={claimCount > 0 ? t('salonEditor.offers.discountHint') : undefined}
        prefix={isPercent ? undefined : '$'}
        trailing={isPercent && <Text color="onSurfaceVariant">%</Text>}
        inputMode={isPercent ? 'numeric' : 'decimal'}
        maxLength={10}
      />
      <FormTextField
        form={form}
        name="maxClaimsText"
        label={t('salonEditor.offers.maxClaims')}
        placeholder={t('salonEditor.offers.noLimit')}
        icon="people-outline"
        inputMode="numeric"
        maxLength={7}
      />
      <SectionHeader title={t('salonEditor.offers.period.title')} />
      <OfferPeriodFields form={form} salon={salon} />
    </EditorForm>
  );
}
