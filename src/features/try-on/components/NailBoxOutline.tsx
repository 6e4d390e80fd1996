import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';

import type { NailBox } from '@/services/api/schema';
import { createStylesHook } from '@/theme';

import { DragTarget, type Projection } from './DragTarget';
import type { NailBoxEditor } from '../hooks/useNailBoxEditor';
import { type BoxStepName, boxSteps, moveBox } from '../utils/nailBoxes';

type ActionName = BoxStepName | 'remove';

const actionNames = [...Object.keys(boxSteps), 'remove'] as ActionName[];

interface Props {
  box: NailBox;
  index: number;
  editor: NailBoxEditor;
  projection: Projection;
}

export function NailBoxOutline({ box, index, editor, projection }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = index === editor.selectedIndex;
  const [width, height] = [box.widthPx * projection.scale, box.lengthPx * projection.scale];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const actionName = nativeEvent.actionName as ActionName;
    if (actionName === 'remove') editor.removeBox(index);
    else editor.transformBox(index, boxSteps[actionName]);
  }

  return (
    <DragTarget
      center={{ x: box.centerXPx, y: box.centerYPx }}
      projection={projection}
      sizePx={Math.max(box.widthPx, box.lengthPx)}
      onDrag={(drag) => editor.transformBox(index, (current) => moveBox(current, drag))}
    >
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('tryOn.adjust.nail', { number: index + 1, total: editor.boxes.length })}
        accessibilityActions={actionNames.map((name) => ({ name, label: t(`tryOn.adjust.actions.${name}`) }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => editor.selectBox(index)}
        style={styles.touchArea}
      >
        <View
          style={[
            styles.outline,
            isSelected && styles.selected,
            {
              width,
              height,
              borderRadius: width * 0.42,
              transform: [{ rotate: `${box.angleDeg.toFixed(1)}deg` }],
            },
          ]}
        >
          <View style={styles.tipMarker} />
        </View>
      </Pressable>
    </DragTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchArea: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  outline: {
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.onPhoto,
    backgroundColor: colors.gradientOverlay,
    boxShadow: `0 0 0 1px ${colors.scrim}`,
  },
  selected: { boxShadow: `0 0 0 2.5px ${colors.gradientStart}` },
  tipMarker: { top: -10, width: 2, height: 8, borderRadius: 1, backgroundColor: colors.gradientStart },
}));
