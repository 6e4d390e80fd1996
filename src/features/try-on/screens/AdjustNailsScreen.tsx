import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { ActionBar } from '@/components/layout/ActionBar';
import { Column, Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/types/routes';

import { NailBoxCanvas } from '../components/NailBoxCanvas';
import { NailBoxSteppers } from '../components/NailBoxSteppers';
import { PreviewPanel } from '../components/PreviewPanel';
import { useNailBoxEditor } from '../hooks/useNailBoxEditor';
import { MAX_BOX_COUNT } from '../utils/nailBoxes';
import { getPhotoSize } from '../utils/photoFrame';

export function AdjustNailsScreen({ navigation, route }: ScreenProps<'AdjustNails'>): ReactElement {
  const { t } = useTranslation();
  const { photo, nailBoxes } = route.params;
  const editor = useNailBoxEditor(getPhotoSize(photo), nailBoxes);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isEmpty = editor.boxes.length === 0;

  // The screen closes in an effect, after the render in which DiscardGuard stops blocking that.
  useEffect(() => {
    if (isSubmitted) navigation.popTo('TryOnEditor', { photo, nailBoxes: editor.boxes }, { merge: true });
  }, [isSubmitted, navigation, photo, editor.boxes]);

  function handleSubmit(): void {
    if (editor.boxes === nailBoxes) navigation.goBack();
    else setIsSubmitted(true);
  }

  return (
    <Screen>
      <ScreenHeader title={t('tryOn.adjust.title')} dismissal="close" />
      <NailBoxCanvas photo={photo} editor={editor} />
      <PreviewPanel>
        <Text variant="bodySmall" color="onSurfaceVariant" align="center">
          {t(isEmpty ? 'tryOn.adjust.emptyHint' : 'tryOn.adjust.hint')}
        </Text>
        <NailBoxSteppers editor={editor} />
      </PreviewPanel>
      <ActionBar>
        <Row gap="sm">
          <IconButton
            variant="tonal"
            icon="add"
            label={t('tryOn.adjust.add')}
            isDisabled={editor.boxes.length >= MAX_BOX_COUNT}
            onPress={editor.addBox}
          />
          <IconButton
            variant="tonal"
            icon="trash-outline"
            label={t('tryOn.adjust.actions.remove')}
            isDisabled={isEmpty}
            onPress={() => editor.removeBox(editor.selectedIndex)}
          />
          <Column flex={1}>
            <Button label={t('common.done')} isDisabled={isEmpty} onPress={handleSubmit} />
          </Column>
        </Row>
      </ActionBar>
      <DiscardGuard hasUnsavedEdits={editor.hasEdits && !isSubmitted} />
    </Screen>
  );
}
