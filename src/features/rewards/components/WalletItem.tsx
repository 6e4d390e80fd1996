import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Column } from '@/components/layout/Layout';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { createStylesHook, radius, spacing, useTheme } from '@/theme';

interface Props {
  value: string;
  title: string;
  subtitle: string;
  /** A separate button that replaces the chevron. */
  action?: ReactNode;
  onPress: () => void;
}

/** A voucher, offer claim or gift card, drawn as a ticket. */
export function WalletItem({ value, title, subtitle, action, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card padding="none" style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.value}>
          <Text variant={value.length > 4 ? 'title' : 'headline'} color="primary">
            {value}
          </Text>
          <View style={styles.perforation} aria-hidden>
            <Svg width="100%" height="100%">
              <Line x1={1} x2={1} y2="100%" stroke={colors.surface} strokeWidth={2} strokeDasharray="4 4" />
            </Svg>
          </View>
        </View>
        <Column flex={1} style={styles.description}>
          <Text variant="bodySmallBold">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
        {!action && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </View>
        )}
      </Touchable>
      {action}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 68 },
  value: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 84,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radius.lg,
    borderBottomLeftRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
  perforation: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 2 },
  description: { paddingVertical: spacing.md, paddingLeft: spacing.md },
  chevron: { paddingHorizontal: spacing.md },
}));
