import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { spacing, useTheme } from '@/theme';

interface Props {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isDisabled, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      hitSlop={spacing.sm}
      trackColor={{ false: colors.outline, true: colors.primary }}
      ios_backgroundColor={colors.outline}
      thumbColor={colors.onGradient}
      onValueChange={onChange}
    />
  );
}
