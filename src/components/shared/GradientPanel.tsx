import type { ReactElement, ReactNode } from 'react';

import { radius, spacing, useTheme } from '@/theme';

import { Column } from '../layout/Layout';

/** A translucent card for use on the brand gradient. */
export function GradientPanel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column
      gap="md"
      style={{ padding: spacing.lg, borderRadius: radius.lg, backgroundColor: colors.gradientOverlay }}
    >
      {children}
    </Column>
  );
}
