import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { createStylesHook, radius, spacing, useTheme } from '@/theme';

interface Props {
  content: string;
  label: string;
  size: number;
}

/** Dark on white in both colour schemes, as scanners expect. */
export function QrCode({ content, label, size }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCodeSvg value={content} size={size} color={colors.gradientEnd} backgroundColor={colors.onGradient} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.onGradient,
  },
}));
