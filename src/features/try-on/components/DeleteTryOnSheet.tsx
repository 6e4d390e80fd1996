import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';

import { useDeleteTryOn } from '../hooks/useTryOnActions';

interface Props {
  tryOnId: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteTryOnSheet({ tryOnId, onDeleted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteTryOn();

  function handleSuccess(): void {
    onClose();
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('tryOn.delete.title')}
      message={t('tryOn.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      mutation={deletion}
      onConfirm={() => deletion.mutate(tryOnId, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
