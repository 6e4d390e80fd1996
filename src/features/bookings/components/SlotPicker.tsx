import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { CalendarSheet } from '@/components/form/CalendarSheet';
import { SlotGrid } from '@/components/form/SlotGrid';
import { Column, Row } from '@/components/layout/Layout';
import { Text } from '@/components/shared/Text';
import { TextButton } from '@/components/shared/TextButton';
import type { DayAvailability, LocalDate, Slot } from '@/services/api/schema';
import { formatDate } from '@/utils/dateFormat';
import { playSelectionHaptic } from '@/utils/feedback';

import { DateStrip } from './DateStrip';
import { type SlotSearch, useAvailability, useSlots } from '../hooks/useSlots';

export interface SlotSelection {
  /** The default is the first date with a free slot. */
  date?: LocalDate;
  slot?: Slot;
}

interface Props {
  search: SlotSearch;
  selection: SlotSelection;
  onChange: (selection: SlotSelection) => void;
}

export function SlotPicker(props: Props): ReactElement {
  const { t } = useTranslation();
  const availabilityQuery = useAvailability(props.search);
  return (
    <QueryContent query={availabilityQuery} skeleton={<SkeletonBlocks heights={[32, 80, 96, 96]} />}>
      {(days) => {
        const date = props.selection.date ?? days.find(({ slotCount }) => slotCount > 0)?.date;
        return date ? (
          <DateAndSlots {...props} days={days} date={date} />
        ) : (
          <EmptyState
            icon="calendar"
            title={t('bookings.time.noDatesTitle')}
            message={t('bookings.time.noDatesMessage')}
          />
        );
      }}
    </QueryContent>
  );
}

function DateAndSlots({
  search,
  selection,
  onChange,
  days,
  date,
}: Props & { days: DayAvailability[]; date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const slotsQuery = useSlots(search, date);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(newDate: LocalDate): void {
    playSelectionHaptic();
    setIsCalendarOpen(false);
    if (newDate !== date) onChange({ date: newDate, slot: undefined });
  }

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Row justify="space-between" wraps>
          <Text variant="subtitle" style={{ textTransform: 'capitalize' }}>
            {formatDate(date, 'month')}
          </Text>
          <TextButton
            icon="calendar-outline"
            label={t('common.calendar.title')}
            onPress={() => setIsCalendarOpen(true)}
          />
        </Row>
        <DateStrip days={days} selectedDate={date} onSelect={selectDate} />
      </Column>
      <QueryContent query={slotsQuery} isCompact skeleton={<SkeletonBlocks heights={[96, 96]} />}>
        {(slots) =>
          slots.length > 0 ? (
            <SlotGrid
              slots={slots}
              selectedStartAt={selection.slot?.startAt}
              onSelect={(slot) => onChange({ date, slot })}
            />
          ) : (
            <EmptyState
              isCompact
              icon="time"
              title={t('bookings.time.noSlotsTitle')}
              message={t('bookings.time.noSlotsMessage')}
            />
          )
        }
      </QueryContent>
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date}
          isDateEnabled={(candidate) => days.some((day) => day.date === candidate && day.slotCount > 0)}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}
