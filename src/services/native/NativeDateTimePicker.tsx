import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../dateTimePicker';

export function NativeDateTimePicker({ value, ...props }: DateTimePickerProps): ReactElement {
  return <DateTimePickerModal isVisible date={value} minuteInterval={15} {...props} />;
}
