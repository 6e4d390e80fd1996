import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { formatClockTime, splitClockTime } from '@/utils/dateFormat';

function createOptions(values: string[]): { value: string; label: string }[] {
  return values.map((value) => ({ value, label: value }));
}

const earlyHourOptions = createOptions(['1', '2', '3', '4', '5', '6']);
const lateHourOptions = createOptions(['7', '8', '9', '10', '11', '12']);
const minuteOptions = createOptions([':00', ':15', ':30', ':45']);
const periodOptions = createOptions(['AM', 'PM']);

export function FakeDateTimePicker({ time, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const initialTime = splitClockTime(time);
  const [hour, setHour] = useState(initialTime.digits.slice(0, -3));
  const [minuteSuffix, setMinuteSuffix] = useState(initialTime.digits.slice(-3));
  const [period, setPeriod] = useState(initialTime.period);
  const hourOfDay = (Number(hour) % 12) + (period === 'PM' ? 12 : 0);
  const selectedTime = String(hourOfDay).padStart(2, '0') + minuteSuffix;

  return (
    <Sheet title="Pick a time" onClose={onCancel}>
      <Text variant="balance" align="center">
        {formatClockTime(selectedTime)}
      </Text>
      <SegmentedControl options={earlyHourOptions} selectedValue={hour} onSelect={setHour} />
      <SegmentedControl options={lateHourOptions} selectedValue={hour} onSelect={setHour} />
      <SegmentedControl options={minuteOptions} selectedValue={minuteSuffix} onSelect={setMinuteSuffix} />
      <SegmentedControl options={periodOptions} selectedValue={period} onSelect={setPeriod} />
      <Button label="Done" onPress={() => onConfirm(selectedTime)} />
    </Sheet>
  );
}
