import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, durationMs, radius, spacing } from '@/theme';

import { Row } from './Layout';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';

const SLIDE_DISTANCE = 240;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. It covers toasts, so its content shows errors inline.
 * iOS cannot present two sibling sheets at once.
 */
export function Sheet({ title, onClose, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);

  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: durationMs.medium })), [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  // A Modal would also cover a screen that a link or a notification opens above its own.
  if (!isScreenFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: top + spacing.lg }]}
        />
        <Animated.View style={[styles.sheet, slideStyle]} onAccessibilityEscape={onClose}>
          <Row gap="md" justify="space-between" style={styles.header}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  header: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
