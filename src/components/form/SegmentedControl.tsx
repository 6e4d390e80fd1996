import type { ReactElement } from 'react';

import { controlHeight, createStylesHook, radius, shadows, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/feedback';

import { Row } from '../layout/Layout';
import { Text } from '../shared/Text';
import { Touchable } from '../shared/Touchable';

interface Props<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();

  function handleSelect(value: Value): void {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <Row role="radiogroup" align="stretch" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => handleSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodySmallBold"
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { padding: spacing.xs, borderRadius: radius.xl, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: controlHeight.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
}));
