import type { ClockTime } from './api/schema';

/** Selects a time on the 15-minute grid, independent of any time zone. The picker is open while it is mounted. */
export interface DateTimePickerProps {
  time: ClockTime;
  onConfirm: (time: ClockTime) => void;
  onCancel: () => void;
}
