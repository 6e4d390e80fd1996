import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, radius, shadows, spacing, type SpacingName } from '@/theme';

import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  padding?: SpacingName;
  gap?: SpacingName;
  /** Makes the whole card one button. A screen reader cannot reach another control inside it. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, padding = 'lg', gap = 'none', onPress, style }: Props): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    { paddingHorizontal: spacing[padding], paddingVertical: spacing[padding], gap: spacing[gap] },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.lg, boxShadow: shadows.card },
}));
