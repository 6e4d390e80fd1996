import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CalendarSheet } from '@/components/form/CalendarSheet';
import { Row } from '@/components/layout/Layout';
import { Avatar } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { useCurrentUser } from '@/features/auth/hooks/useCurrentUser';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import type { LocalDate } from '@/services/api/schema';
import { controlHeight, spacing } from '@/theme';
import { formatDate } from '@/utils/dateFormat';

const NARROW_WINDOW_WIDTH = 385;

interface Props {
  salonName: string | undefined;
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function ScheduleHeader({ salonName, date, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function handleSelectDate(newDate: LocalDate): void {
    setIsCalendarOpen(false);
    onSelectDate(newDate);
  }

  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        aria-label={t('schedule.changeDate', { date: formatDate(date, 'full') })}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.dateButton}
      >
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {salonName}
        </Text>
        <Row gap="xs">
          <Text variant="headline" style={styles.date}>
            {formatDate(date, isNarrow ? 'short' : 'medium')}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Touchable>
      <InboxButton />
      <Touchable aria-label={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} />
      </Touchable>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date}
          onSelect={handleSelectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  date: { textTransform: 'capitalize' },
  dateButton: { flex: 1, minHeight: controlHeight.touchTarget, justifyContent: 'center' },
});
