import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'onSurface' }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
