import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { CalendarSheet } from '@/components/form/CalendarSheet';
import { Chip } from '@/components/form/Chip';
import { EditorForm } from '@/components/form/EditorForm';
import { FormTextField } from '@/components/form/FormTextField';
import { SlotGrid } from '@/components/form/SlotGrid';
import { Row } from '@/components/layout/Layout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { LocalDate, Salon } from '@/services/api/schema';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';

import { useGuestBookingForm } from '../hooks/useGuestBookingForm';

interface Props {
  salon: Salon;
  initialServiceId: string;
  initialDate: LocalDate;
}

export function GuestBookingForm({ salon, initialServiceId, initialDate }: Props): ReactElement {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { form, selection, setSelection, slotsQuery, selectedSlot, mutation } = useGuestBookingForm({
    serviceId: initialServiceId,
    date: initialDate,
  });
  const { serviceId, date } = selection;

  function handleSelectDate(newDate: LocalDate): void {
    setIsCalendarOpen(false);
    setSelection({ serviceId, date: newDate });
  }

  return (
    <EditorForm
      form={form}
      submitLabel={
        selectedSlot
          ? t('schedule.guest.submit', { time: formatLocalTime(selectedSlot.localStart) })
          : t('schedule.guest.selectTime')
      }
      isSubmitDisabled={!selectedSlot}
      isSaving={mutation.isPending}
      isComplete={mutation.isSuccess}
    >
      <FormTextField
        form={form}
        name="guestName"
        label={t('schedule.guest.name')}
        placeholder={t('schedule.guest.defaultName')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={60}
      />
      <SectionHeader title={t('schedule.guest.service')} />
      <Row gap="sm" wraps role="radiogroup">
        {salon.services.map((service) => (
          <Chip
            key={service.id}
            label={service.name}
            isSelected={service.id === serviceId}
            onPress={() => setSelection({ serviceId: service.id, date })}
          />
        ))}
      </Row>
      <SectionHeader
        title={date === salon.today ? t('common.today') : formatDate(date, 'medium')}
        action={{ label: t('common.calendar.title'), onPress: () => setIsCalendarOpen(true) }}
      />
      <QueryContent query={slotsQuery} skeleton={<SkeletonBlocks heights={[44, 44, 44]} />} isCompact>
        {(slots) =>
          slots.length > 0 ? (
            <SlotGrid
              slots={slots}
              selectedStartAt={selectedSlot?.startAt}
              onSelect={({ startAt }) => setSelection({ serviceId, date, startAt })}
            />
          ) : (
            <EmptyState
              icon="time"
              title={t('schedule.guest.noSlots.title')}
              message={t('schedule.guest.noSlots.message')}
              isCompact
            />
          )
        }
      </QueryContent>
      <FormTextField
        form={form}
        name="guestPhone"
        label={t('auth.profile.phone')}
        icon="call-outline"
        inputMode="tel"
        maxLength={40}
      />
      <FormTextField form={form} name="note" label={t('schedule.guest.note')} multiline maxLength={500} />
      {isCalendarOpen && (
        <CalendarSheet
          selectedDate={date}
          isDateEnabled={(candidate) => candidate >= salon.today}
          onSelect={handleSelectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </EditorForm>
  );
}
