import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '@/theme';

const LARGE_FONT_SIZE = 20;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'onSurface', align, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      // As in the system text styles, large text scales less than body text.
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
