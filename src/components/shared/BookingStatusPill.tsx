import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingStatus } from '@/services/api/schema';
import type { Tone } from '@/theme';

import { Pill } from './Pill';

const tonesByStatus: Record<BookingStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  completed: 'neutral',
  declined: 'error',
  cancelled: 'error',
  no_show: 'error',
};

export function BookingStatusPill({ status }: { status: BookingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.bookingStatus.${status}`)} tone={tonesByStatus[status]} />;
}
