import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

export function FakeDateTimePicker({ onConfirm }: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label="Date and time"
      onSubmitEditing={({ nativeEvent }) => onConfirm(new Date(nativeEvent.text))}
    />
  );
}
