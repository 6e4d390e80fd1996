import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Button } from '@/components/shared/Button';

interface Props<Result, Variables> {
  /** The group of salonEditor strings that holds the button's and the sheet's text. */
  textKey: 'closures.reopen' | 'services.archive' | 'offers.end' | 'deletePhoto';
  /** Tells the buttons of a list apart for a screen reader. */
  itemName?: string;
  isCompact?: boolean;
  mutation: UseMutationResult<Result, Error, Variables>;
  variables: Variables;
}

/** A button that runs `mutation` after a confirmation sheet. */
export function RemovalButton<Result, Variables>({
  textKey,
  itemName,
  isCompact,
  mutation,
  variables,
}: Props<Result, Variables>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`salonEditor.${textKey}.action`);

  function handleDismiss(): void {
    setIsSheetOpen(false);
    mutation.reset();
  }

  return (
    <>
      <Button
        variant="destructiveText"
        label={label}
        accessibilityLabel={itemName ? `${label}, ${itemName}` : label}
        isCompact={isCompact}
        requiresNetwork
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t(`salonEditor.${textKey}.title`)}
          message={t(`salonEditor.${textKey}.message`)}
          confirmLabel={t(`salonEditor.${textKey}.confirm`)}
          isDestructive
          mutation={mutation}
          onConfirm={() => mutation.mutate(variables, { onSuccess: () => setIsSheetOpen(false) })}
          onClose={handleDismiss}
        />
      )}
    </>
  );
}
