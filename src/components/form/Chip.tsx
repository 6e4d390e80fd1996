import type { ReactElement } from 'react';

import { controlHeight, createStylesHook, radius } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A checkbox chip toggles a filter. A radio chip is one of several exclusive choices. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: Props): ReactElement {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hitSlop={(controlHeight.touchTarget - controlHeight.chip) / 2}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {role === 'checkbox' && isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
      <Text variant="bodySmallBold" color={isSelected ? 'onPrimary' : 'onSurface'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: controlHeight.chip,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { fontSize: 13 },
}));
