import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radius, shadows, spacing, type Tone, toneColors, useTheme } from '@/theme';

import { Column } from '../layout/Layout';
import { Icon, type IconName } from '../shared/Icon';
import { Text } from '../shared/Text';

const VISIBLE_DURATION_MS = 3200;

const toastConfig: ToastConfig = {
  success: (params) => <ToastView {...params} tone="success" icon="checkmark-circle" />,
  error: (params) => <ToastView {...params} tone="error" icon="alert-circle" />,
  info: (params) => <ToastView {...params} tone="primary" icon="notifications" />,
};

/** Displays the toasts of utils/feedback, one at a time. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + spacing.xs} visibilityTime={VISIBLE_DURATION_MS} />;
}

function ToastView({
  text1,
  text2,
  isVisible,
  onPress,
  tone,
  icon,
}: ToastConfigParams<unknown> & { tone: Tone; icon: IconName }): ReactElement | null {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  if (!text1) return null;

  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      disabled={!isVisible}
      onPress={onPress}
      style={[styles.toast, { backgroundColor: colors[background], borderLeftColor: colors[foreground] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Column flex={1}>
        <Text variant="bodySmallBold">{text1}</Text>
        {Boolean(text2) && <Text variant="caption">{text2}</Text>}
      </Column>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    borderLeftWidth: 4,
    boxShadow: shadows.floating,
  },
});
