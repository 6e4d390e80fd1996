import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook, radius, spacing } from '@/theme';

/** The controls under a photo. They scroll when the screen is too short for them. */
export function PreviewPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
