import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_PER_FONT_SCALE = 340;

/** Returns true on a small phone or with large text, where side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
