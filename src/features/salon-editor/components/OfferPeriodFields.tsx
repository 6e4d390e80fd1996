import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/form/Chip';
import { FieldError } from '@/components/form/FieldError';
import { Column, Row } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import type { OfferKind, Salon } from '@/services/api/schema';

import { DateField, TimeField } from './DateTimeFields';
import type { OfferValues } from '../utils/offerForm';
import { addSalonHours, type SalonDateTime, toInstantMs } from '../utils/salonTime';

const presetHourCounts: Record<OfferKind, number[]> = {
  standard: [7 * 24, 14 * 24, 30 * 24],
  flash: [1, 3, 6, 24],
};

interface Props {
  form: FormikProps<OfferValues>;
  salon: Salon;
}

export function OfferPeriodFields({ form, salon: { timezone, today } }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, start, end } = form.values;
  const hourCount = (toInstantMs(end, timezone) - toInstantMs(start, timezone)) / 3_600_000;

  /** Moving the start keeps the duration. */
  function setStart(newStart: SalonDateTime): void {
    void form.setValues({
      ...form.values,
      start: newStart,
      end: hourCount > 0 ? addSalonHours(newStart, hourCount, timezone) : end,
    });
  }

  function setEnd(newEnd: SalonDateTime): void {
    void form.setFieldValue('end', newEnd);
  }

  const fields = [
    { name: 'start', value: start, setValue: setStart },
    { name: 'end', value: end, setValue: setEnd },
  ] as const;

  return (
    <>
      {fields.map(({ name, value, setValue }) => (
        <Column key={name} gap="sm">
          <Text variant="bodySmallBold">{t(`salonEditor.offers.period.${name}.label`)}</Text>
          <Row gap="sm" wraps>
            <DateField
              label={t(`salonEditor.offers.period.${name}.date`)}
              date={value.date}
              minDate={today}
              onChange={(date) => setValue({ ...value, date })}
            />
            <TimeField
              label={t(`salonEditor.offers.period.${name}.time`)}
              time={value.time}
              onChange={(time) => setValue({ ...value, time })}
            />
          </Row>
          <FieldError message={form.getFieldMeta(name).error} />
        </Column>
      ))}
      <Row gap="sm" wraps>
        {presetHourCounts[kind].map((presetCount) => (
          <Chip
            key={presetCount}
            label={
              presetCount < 24
                ? t('salonEditor.hourCount', { count: presetCount })
                : t('salonEditor.dayCount', { count: presetCount / 24 })
            }
            isSelected={presetCount === hourCount}
            onPress={() => setEnd(addSalonHours(start, presetCount, timezone))}
          />
        ))}
      </Row>
      <Text variant="caption" color="onSurfaceVariant">
        {t('salonEditor.offers.period.zoneHint')}
      </Text>
    </>
  );
}
