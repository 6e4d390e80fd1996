import type { ReactElement } from 'react';

import { RemoteImage } from '@/components/shared/RemoteImage';
import type { BookingDesign } from '@/services/api/schema';
import { createStylesHook, radius } from '@/theme';

export function BookingDesignImage({ design }: { design: BookingDesign }): ReactElement {
  const styles = useStyles();
  return <RemoteImage url={design.imageUrl} contentFit="contain" style={styles.image} />;
}

const useStyles = createStylesHook((colors) => ({
  image: { width: 52, height: 52, borderRadius: radius.md, backgroundColor: colors.primaryContainer },
}));
