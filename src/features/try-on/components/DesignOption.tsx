import type { ReactElement } from 'react';

import { RemoteImage } from '@/components/shared/RemoteImage';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Design } from '@/services/api/schema';
import { createStylesHook, radius, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

export const SWATCH_SIZE = 72;

interface Props {
  design: Design;
  isSelected: boolean;
  onSelect: (design: Design) => void;
}

export function DesignOption({ design, isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onSelect(design);
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} style={styles.option}>
      <RemoteImage
        url={design.imageUrl}
        contentFit="contain"
        style={[styles.swatch, isSelected && styles.selected]}
      />
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'primary' : 'onSurface'}
        numberOfLines={1}
      >
        {design.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: { alignItems: 'center', gap: spacing.xs, maxWidth: 2 * SWATCH_SIZE },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
