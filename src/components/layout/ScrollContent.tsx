import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/theme';

/** The space between the focused field and the keyboard, which holds the field's error and a button or ActionBar. */
const KEYBOARD_CLEARANCE = 130;

interface Props {
  children: ReactNode;
  /** Removes the top padding and the screen gutter. */
  isFullWidth?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen. It scrolls the focused field above the keyboard. */
export function ScrollContent({ children, isFullWidth = false, onRefresh }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        !isFullWidth && styles.gutter,
        { paddingBottom: bottom + spacing.lg },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  gutter: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
