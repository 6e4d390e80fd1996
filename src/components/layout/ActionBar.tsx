import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing } from '@/theme';

/** The fixed footer of a stack screen. It stays above the home indicator and the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm) + spacing.xs;
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.bar, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
