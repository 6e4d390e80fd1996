import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook, radius, shadows, spacing } from '@/theme';
import polishBottle from '@assets/artwork/polish-bottle.png';

import { Column } from '../layout/Layout';
import { Artwork } from '../shared/Artwork';
import { Icon, type IconName } from '../shared/Icon';
import { Text } from '../shared/Text';

const SHORT_WINDOW_HEIGHT = 700;

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** For a section of a screen instead of a whole screen. */
  isCompact?: boolean;
  /** The action, usually one Button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isCompact = false, children }: Props): ReactElement {
  const styles = useStyles();
  const isSmall = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isCompact;
  const illustrationSize = isSmall ? 112 : 168;
  const badgeSize = isSmall ? 34 : 44;

  return (
    <Column gap={isSmall ? 'lg' : 'xl'} align="center" justify="center" style={styles.container}>
      <View style={[styles.illustration, { width: illustrationSize, height: illustrationSize }]}>
        <Artwork source={polishBottle} style={styles.bottle} />
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <Icon name={icon} size={badgeSize / 2} color="primary" />
        </View>
      </View>
      <Column gap="sm" style={styles.text}>
        <Text variant={isSmall ? 'title' : 'headline'} role="heading" align="center">
          {title}
        </Text>
        <Text variant={isSmall ? 'bodySmall' : 'body'} color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryContainer,
  },
  bottle: { width: '54%', height: '78%', marginRight: '14%' },
  badge: {
    position: 'absolute',
    top: '20%',
    right: '8%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: { alignSelf: 'stretch' },
}));
