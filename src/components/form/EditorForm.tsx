import { useNavigation } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from './DiscardGuard';
import { FieldError } from './FieldError';
import { ActionBar } from '../layout/ActionBar';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../shared/Button';

interface Props<Values> {
  form: FormikProps<Values>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  isSaving: boolean;
  /** Closes the screen without the discard question. */
  isComplete: boolean;
  children: ReactNode;
}

/** The body of a stack screen that edits one record: fields, a fixed submit button and a DiscardGuard. */
export function EditorForm<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  isSaving,
  isComplete,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // An effect runs after the render that disables DiscardGuard; a mutation callback would run before it.
  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <ActionBar>
        {form.submitCount > 0 && !form.isValid && <FieldError message={t('errors.validation_failed')} />}
        <Button
          label={submitLabel ?? t('common.save')}
          isDisabled={isSubmitDisabled}
          isPending={isSaving || isComplete}
          requiresNetwork
          onPress={form.handleSubmit}
        />
      </ActionBar>
      <DiscardGuard hasUnsavedEdits={form.dirty && !isComplete} />
    </>
  );
}
