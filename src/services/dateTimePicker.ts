/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
