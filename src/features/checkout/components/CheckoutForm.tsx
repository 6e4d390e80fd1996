import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import type { CheckoutRequest, StaffVisit } from '@/services/api/schema';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/numberFormat';

import { BillAmount } from './BillAmount';
import { CheckoutActionBar } from './CheckoutActionBar';
import { CodeEntrySheet } from './CodeEntrySheet';
import { DecidedVisitNotice } from './DecidedVisitNotice';
import { DeductionsCard } from './DeductionsCard';
import { Keypad } from './Keypad';
import { RejectVisitSheet } from './RejectVisitSheet';
import { VisitCustomer } from './VisitCustomer';
import { useCheckoutDraft } from '../hooks/useCheckoutDraft';
import { useCheckoutPreview } from '../hooks/useCheckouts';

interface Props {
  visit?: StaffVisit;
  isSubmitting: boolean;
  onSubmit: (request: CheckoutRequest) => void;
}

export function CheckoutForm({ visit, isSubmitting, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const draft = useCheckoutDraft(visit);
  const previewQuery = useCheckoutPreview(draft.request);
  const [openSheet, setOpenSheet] = useState<'code' | 'largeBill' | 'reject' | null>(null);
  const amount = formatCents(draft.request.billCents);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function submitDraft(): void {
    closeSheet();
    onSubmit(draft.request);
  }

  // A live event can report this phone's own decision before the response to it arrives.
  const isDeciding = isSubmitting || openSheet === 'reject';
  if (visit && visit.status !== 'pending' && !isDeciding) return <DecidedVisitNotice status={visit.status} />;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {visit && <VisitCustomer visit={visit} />}
        <BillAmount amountText={draft.amountText} billCents={draft.request.billCents} />
        <DeductionsCard draft={draft} preview={previewQuery.data} onAddCode={() => setOpenSheet('code')} />
        <Keypad onPressKey={draft.pressKey} />
      </ScrollView>
      <CheckoutActionBar
        draft={draft}
        previewQuery={previewQuery}
        isSubmitting={isSubmitting}
        onSubmit={previewQuery.data?.requiresConfirmation ? () => setOpenSheet('largeBill') : submitDraft}
        onReject={() => setOpenSheet('reject')}
      />
      {openSheet === 'code' && (
        <CodeEntrySheet
          onApply={(lookup) => {
            draft.updateDeductions(lookup.kind === 'voucher' ? { voucher: lookup } : { giftCard: lookup });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'largeBill' && (
        <ConfirmSheet
          title={t('checkout.largeBill.title', { amount })}
          message={t('checkout.largeBill.message')}
          confirmLabel={t('checkout.largeBill.confirm', { amount })}
          dismissLabel={t('checkout.largeBill.dismiss')}
          onConfirm={submitDraft}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reject' && visit && <RejectVisitSheet visit={visit} onClose={closeSheet} />}
      <DiscardGuard hasUnsavedEdits={draft.isEdited && openSheet === null} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
