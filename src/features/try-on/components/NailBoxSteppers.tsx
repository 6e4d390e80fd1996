import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import type { IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { createStylesHook, radius } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

import type { NailBoxEditor } from '../hooks/useNailBoxEditor';
import { type BoxStepName, boxSteps } from '../utils/nailBoxes';

const steppers: { property: 'width' | 'length' | 'angle'; steps: [BoxStepName, IconName][] }[] = [
  {
    property: 'width',
    steps: [
      ['decreaseWidth', 'remove'],
      ['increaseWidth', 'add'],
    ],
  },
  {
    property: 'length',
    steps: [
      ['decreaseLength', 'remove'],
      ['increaseLength', 'add'],
    ],
  },
  {
    property: 'angle',
    steps: [
      ['rotateLeft', 'arrow-undo-outline'],
      ['rotateRight', 'arrow-redo-outline'],
    ],
  },
];

/** Buttons for changes to the selected box that are too fine to drag. */
export function NailBoxSteppers({ editor }: { editor: NailBoxEditor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function applyStep(stepName: BoxStepName): void {
    playSelectionHaptic();
    editor.transformBox(editor.selectedIndex, boxSteps[stepName]);
  }

  return (
    <Row gap="sm" align="flex-start">
      {steppers.map(({ property, steps }) => (
        <Column key={property} flex={1} gap="xs">
          <Row justify="space-evenly" style={styles.stepper}>
            {steps.map(([stepName, icon]) => (
              <IconButton
                key={stepName}
                variant="plain"
                icon={icon}
                label={t(`tryOn.adjust.actions.${stepName}`)}
                isDisabled={editor.boxes.length === 0}
                onPress={() => applyStep(stepName)}
              />
            ))}
          </Row>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t(`tryOn.adjust.${property}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
