import type { ReactElement } from 'react';
import { View } from 'react-native';

import { controlHeight, createStylesHook, radius } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
}

/** Array.from splits by code point, so a character outside the Basic Multilingual Plane stays whole. */
function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = controlHeight.touchTarget }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      {name ? (
        <Text
          variant="subtitle"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
}));
