import type { ReactElement } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

interface Props extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'none', align, justify, flex, style, ...props }: Props): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]}
      {...props}
    />
  );
}

export function Row({
  align = 'center',
  wraps = false,
  style,
  ...props
}: Props & { wraps?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
