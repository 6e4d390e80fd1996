import type { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook for the style sheet of `createStyles`, which is built once per set of colours. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = stylesByColors.get(colors) ?? createStyles(colors);
    stylesByColors.set(colors, styles);
    return styles;
  };
}
