import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/utils/feedback';

import { Column } from './Layout';
import { Sheet } from './Sheet';
import { FieldError } from '../form/FieldError';
import { Button } from '../shared/Button';
import { Text } from '../shared/Text';

interface Props {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  /** The mutation that onConfirm starts. Give it `meta.showsErrorInline`, because the sheet shows its error. */
  mutation?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  function handleClose(): void {
    if (!mutation?.isPending) onClose();
  }

  return (
    <Sheet title={title} onClose={handleClose}>
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
      <FieldError message={mutation?.error && getErrorMessage(mutation.error)} />
      <Column gap="sm">
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isPending={mutation?.isPending}
          requiresNetwork={mutation !== undefined}
          onPress={onConfirm}
        />
        <Button variant="outlined" label={dismissLabel ?? t('common.notNow')} onPress={handleClose} />
      </Column>
    </Sheet>
  );
}
