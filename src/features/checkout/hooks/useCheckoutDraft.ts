import { useState } from 'react';

import type { CheckoutRequest, CodeLookup, StaffVisit } from '@/services/api/schema';
import { parseCents } from '@/utils/parseCents';

import { applyKeypadKey, type KeypadKey } from '../utils/keypadInput';

interface Deductions {
  offerClaimId?: string;
  /** A voucher that comes from the booking has no valueCents. */
  voucher?: { code: string; valueCents?: number };
  giftCard?: CodeLookup;
}

export interface CheckoutDraft {
  amountText: string;
  deductions: Deductions;
  request: CheckoutRequest;
  /** A visit accepts a bill of 0 once it is typed. A checkout without a visit needs more. */
  hasBill: boolean;
  isEdited: boolean;
  pressKey: (key: KeypadKey) => void;
  updateDeductions: (changes: Deductions) => void;
}

/** The unsaved checkout: the staff user's edits over the values of the visit's booking. */
export function useCheckoutDraft(visit: StaffVisit | undefined): CheckoutDraft {
  const [typedText, setTypedText] = useState<string>();
  const [editedDeductions, setEditedDeductions] = useState<Deductions>();

  const booking = visit?.booking;
  const amountText = typedText ?? (booking ? (booking.priceCents / 100).toFixed(2) : '');
  const billCents = parseCents(amountText) ?? 0;
  const deductions: Deductions = {
    offerClaimId: booking?.offerClaimId,
    voucher: booking?.voucherCode ? { code: booking.voucherCode } : undefined,
    ...editedDeductions,
  };

  return {
    amountText,
    deductions,
    request: {
      billCents,
      visitId: visit?.id,
      offerClaimId: deductions.offerClaimId,
      voucherCode: deductions.voucher?.code,
      giftCardCode: deductions.giftCard?.code,
    },
    hasBill: visit ? amountText !== '' : billCents > 0,
    isEdited: Boolean(typedText) || editedDeductions !== undefined,
    // The first key replaces the booking's price.
    pressKey: (key) => setTypedText((text = '') => applyKeypadKey(text, key)),
    updateDeductions: (changes) => setEditedDeductions((current) => ({ ...current, ...changes })),
  };
}
