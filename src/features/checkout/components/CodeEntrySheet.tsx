import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScanner } from '@/components/form/CodeScanner';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/shared/Button';
import type { CodeLookup } from '@/services/api/schema';
import { getErrorMessage } from '@/utils/feedback';

import { useLookUpCode } from '../hooks/useCheckouts';

const MAX_CODE_LENGTH = 100;

interface Props {
  onApply: (lookup: CodeLookup) => void;
  onClose: () => void;
}

export function CodeEntrySheet({ onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const lookUpCode = useLookUpCode();

  function submitCode(submittedCode: string): void {
    if (submittedCode.trim() === '' || lookUpCode.isPending) return;
    setCode(submittedCode);
    lookUpCode.mutate(submittedCode, { onSuccess: onApply });
  }

  function handleChangeText(text: string): void {
    setCode(text);
    lookUpCode.reset();
  }

  return (
    <Sheet title={t('checkout.code.title')} onClose={onClose}>
      <TextField
        label={t('checkout.code.label')}
        isLabelInside
        icon="keypad-outline"
        value={code}
        hint={t('checkout.code.hint')}
        errorMessage={lookUpCode.error ? getErrorMessage(lookUpCode.error) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_CODE_LENGTH}
        enterKeyHint="done"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitCode(code)}
      />
      <Button
        label={t('checkout.code.apply')}
        isDisabled={code.trim() === ''}
        isPending={lookUpCode.isPending}
        requiresNetwork
        onPress={() => submitCode(code)}
      />
      <CodeScanner
        instruction={t('checkout.code.scanInstruction')}
        onScan={(content) => submitCode(content.slice(0, MAX_CODE_LENGTH))}
      />
    </Sheet>
  );
}
