import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { NailShape } from '@/services/api/schema';
import { createStylesHook, radius, spacing, useTheme } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

import { nailShapes } from '../utils/manicure';

/** Each path runs from the left side of the nail, over its tip, to the right side. */
const tipPathByShape: Record<NailShape, string> = {
  square: 'V4Q2 2 4 2H20Q22 2 22 4V27',
  round: 'V12A10 10 0 0 1 22 12V27',
  almond: 'C2 13 7 2 12 2S22 13 22 27',
  coffin: 'Q2 19 6.5 3Q6.8 2 8 2H16Q17.2 2 17.5 3Q22 19 22 27',
  stiletto: 'Q2 17 12 2Q22 17 22 27',
};

interface Props {
  allowedShapes: NailShape[];
  selectedShape: NailShape;
  onSelect: (shape: NailShape) => void;
}

export function ShapePicker({ allowedShapes, selectedShape, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function handleSelect(shape: NailShape): void {
    playSelectionHaptic();
    onSelect(shape);
  }

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.options}
      role="radiogroup"
      aria-label={t('tryOn.editor.shape')}
    >
      {nailShapes.map((shape) => {
        const isSelected = shape === selectedShape;
        const isAllowed = allowedShapes.includes(shape);
        return (
          <Touchable
            key={shape}
            role="radio"
            aria-checked={isSelected}
            disabled={!isAllowed}
            onPress={() => handleSelect(shape)}
            style={[styles.option, isSelected && styles.selected, !isAllowed && styles.unavailable]}
          >
            <Svg width={24} height={38} aria-hidden>
              <Path
                d={`M2 27${tipPathByShape[shape]}C22 34 17 36 12 36S2 34 2 27Z`}
                fill={isSelected ? colors.primary : 'none'}
                stroke={isSelected ? colors.primary : colors.onSurfaceVariant}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            </Svg>
            <Text
              variant={isSelected ? 'captionBold' : 'caption'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            >
              {t(`common.nailShape.${shape}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginHorizontal: -spacing.lg },
  options: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  option: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.primaryContainer },
  unavailable: { opacity: 0.35 },
}));
