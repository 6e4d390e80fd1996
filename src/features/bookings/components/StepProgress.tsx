import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { spacing } from '@/theme';

import { type BookingStep, bookingSteps } from '../hooks/useBookingFlow';

export function StepProgress({ step }: { step: BookingStep }): ReactElement {
  const { t } = useTranslation();
  const stepIndex = bookingSteps.indexOf(step);
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('bookings.stepPosition', { number: stepIndex + 1, total: bookingSteps.length })}
      style={styles.row}
    >
      {bookingSteps.map((name, index) => (
        <Column key={name} flex={1}>
          <ProgressBar fraction={index <= stepIndex ? 1 : 0} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
