import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/form/FieldError';
import { Switch } from '@/components/form/Switch';
import { Row } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';

import { TimeField } from './DateTimeFields';
import type { DayHours } from '../utils/hoursForm';

const COPY_HIT_SLOP = 14;

interface Props {
  dayName: string;
  hours: DayHours;
  errorMessage: string | undefined;
  onChange: (hours: DayHours) => void;
  onCopy: () => void;
}

export function DayHoursCard({ dayName, hours, errorMessage, onChange, onCopy }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="md">
      <Row gap="md">
        <Row gap="xs" flex={1} justify="space-between" wraps>
          <Text variant="subtitle">{dayName}</Text>
          {hours.isOpen ? (
            <Touchable
              aria-label={`${t('salonEditor.hours.copy')}, ${dayName}`}
              hitSlop={COPY_HIT_SLOP}
              onPress={onCopy}
            >
              <Text variant="captionBold" color="primary">
                {t('salonEditor.hours.copy')}
              </Text>
            </Touchable>
          ) : (
            <Text variant="caption" color="onSurfaceVariant">
              {t('salonEditor.hours.closed')}
            </Text>
          )}
        </Row>
        <Switch
          label={t('salonEditor.hours.openOn', { dayName })}
          isOn={hours.isOpen}
          onChange={(isOpen) => onChange({ ...hours, isOpen })}
        />
      </Row>
      {hours.isOpen && (
        <Row gap="sm" wraps>
          <TimeField
            label={t('salonEditor.hours.opens', { dayName })}
            time={hours.open}
            onChange={(open) => onChange({ ...hours, open })}
          />
          <Text color="onSurfaceVariant" aria-hidden>
            –
          </Text>
          <TimeField
            label={t('salonEditor.hours.closes', { dayName })}
            time={hours.close}
            onChange={(time) => onChange({ ...hours, close: time === '00:00' ? '24:00' : time })}
          />
        </Row>
      )}
      <FieldError message={errorMessage} />
    </Card>
  );
}
