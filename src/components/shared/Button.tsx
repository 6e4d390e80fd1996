import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { type ColorName, controlHeight, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Row } from '../layout/Layout';

interface ButtonColors {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

type ButtonVariant =
  | 'primary'
  | 'tonal'
  | 'outlined'
  | 'text'
  | 'destructive'
  | 'destructiveText'
  | 'onGradient'
  | 'onGradientText';

const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  outlined: { background: 'transparent', foreground: 'onSurface', border: 'outline' },
  text: { background: 'transparent', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'surface' },
  destructiveText: { background: 'transparent', foreground: 'error' },
  onGradient: { background: 'onGradient', foreground: 'gradientEnd' },
  onGradientText: { background: 'transparent', foreground: 'onGradient' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Disables the button while the app is offline. Set it on every write action. */
  requiresNetwork?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isPending = false,
  requiresNetwork = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { background, foreground, border = 'transparent' } = colorsByVariant[variant];
  const isUnavailable = isDisabled || (requiresNetwork && !isOnline);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isUnavailable || isPending}
      hitSlop={isCompact ? (controlHeight.touchTarget - controlHeight.compactButton) / 2 : 0}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      <Row gap="sm" justify="center" style={isPending && styles.hidden}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
        <Text variant={isCompact ? 'bodySmallBold' : 'subtitle'} color={foreground} align="center">
          {label}
        </Text>
      </Row>
      {isPending && (
        <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} aria-hidden />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: controlHeight.button,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: controlHeight.button / 2,
    borderWidth: 1,
  },
  compact: { minHeight: controlHeight.compactButton, paddingHorizontal: 14 },
  unavailable: { opacity: 0.5 },
  hidden: { opacity: 0 },
});
