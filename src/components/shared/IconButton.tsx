import type { ReactElement } from 'react';

import { type ColorName, controlHeight, createStylesHook, radius, shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'tonal' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = variant === 'tonal' ? 'primary' : 'onSurface',
  isDisabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: controlHeight.touchTarget,
    height: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  tonal: { backgroundColor: colors.primaryContainer },
  plain: {},
  disabled: { opacity: 0.4 },
}));
