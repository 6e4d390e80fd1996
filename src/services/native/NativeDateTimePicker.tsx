import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../dateTimePicker';

const MINUTE_INTERVAL = 15;
/** A date without a daylight saving change, so that every time exists in the phone's zone. */
const REFERENCE_DATE = '2024-01-10';

export function NativeDateTimePicker({ time, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      date={parseISO(`${REFERENCE_DATE}T${time}`)}
      minuteInterval={MINUTE_INTERVAL}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      buttonTextColorIOS={colors.primary}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={(date) =>
        onConfirm(format(roundToNearestMinutes(date, { nearestTo: MINUTE_INTERVAL }), 'HH:mm'))
      }
      onCancel={onCancel}
    />
  );
}
