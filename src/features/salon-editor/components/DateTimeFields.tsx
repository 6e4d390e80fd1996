import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { ClockTime, LocalDate } from '@/services/api/schema';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatClockTime, formatDate } from '@/utils/dateFormat';

interface DateFieldProps {
  label: string;
  date: LocalDate;
  minDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({ label, date, minDate, onChange }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        icon="calendar-outline"
        text={formatDate(date, 'short')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          selectedDate={date}
          isDateEnabled={(candidate) => candidate >= minDate}
          onSelect={(newDate) => {
            setIsOpen(false);
            onChange(newDate);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface TimeFieldProps {
  label: string;
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

export function TimeField({ label, time, onChange }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        label={label}
        icon="time-outline"
        text={formatClockTime(time)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          time={time}
          onConfirm={(newTime) => {
            setIsOpen(false);
            onChange(newTime);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface PickerButtonProps {
  label: string;
  icon: IconName;
  text: string;
  onPress: () => void;
}

function PickerButton({ label, icon, text, onPress }: PickerButtonProps): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={handlePress} style={styles.button}>
      <Icon name={icon} size={18} color="onSurfaceVariant" />
      <Text variant="bodySmallBold">{text}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
