import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { hasErrorCode } from '@/services/api/ApiError';
import type { CheckoutPreview } from '@/services/api/schema';
import { spacing } from '@/theme';
import { getErrorMessage } from '@/utils/feedback';
import { formatInteger } from '@/utils/numberFormat';

import type { CheckoutDraft } from '../hooks/useCheckoutDraft';

interface Props {
  draft: CheckoutDraft;
  previewQuery: UseQueryResult<CheckoutPreview>;
  isSubmitting: boolean;
  onSubmit: () => void;
  onReject: () => void;
}

/** Enables the submit button only once the preview on screen is that of the current draft. */
export function CheckoutActionBar({
  draft,
  previewQuery,
  isSubmitting,
  onSubmit,
  onReject,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { data: preview, error, isSuccess, isPlaceholderData, refetch } = previewQuery;
  const hasVisit = draft.request.visitId !== undefined;

  function getSubmitLabel(): string {
    if (!draft.hasBill) return t('checkout.form.enterBill');
    if (!hasVisit) return t('checkout.form.complete');
    if (!preview) return t('checkout.form.approve');
    return t('checkout.form.approveWithPoints', { points: formatInteger(preview.pointsAwarded) });
  }

  return (
    <ActionBar>
      <FieldError message={error && getErrorMessage(error)} />
      <Row gap="sm">
        {hasVisit && (
          <Button
            variant="outlined"
            label={t('checkout.reject.action')}
            isDisabled={isSubmitting}
            requiresNetwork
            onPress={onReject}
            style={styles.button}
          />
        )}
        <Column flex={1}>
          {hasErrorCode(error, 'internal_error', 'service_unavailable', 'rate_limited') ? (
            <Button
              variant="tonal"
              label={t('common.retry')}
              requiresNetwork
              onPress={() => void refetch()}
            />
          ) : (
            <Button
              label={getSubmitLabel()}
              isDisabled={!draft.hasBill || !isSuccess || isPlaceholderData}
              isPending={isSubmitting}
              requiresNetwork
              onPress={onSubmit}
              style={styles.button}
            />
          )}
        </Column>
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  // With Button's own padding, the submit label wraps on a 320 pt screen.
  button: { paddingHorizontal: spacing.lg },
});
