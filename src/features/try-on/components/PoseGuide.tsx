import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout/Layout';
import { Artwork } from '@/components/shared/Artwork';
import { Gradient } from '@/components/shared/Gradient';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { createStylesHook, radius, spacing } from '@/theme';
import poseGuide from '@assets/try-on/pose-guide.jpg';

const tips = [
  { name: 'side', icon: 'hand-left-outline' },
  { name: 'framing', icon: 'scan-outline' },
  { name: 'light', icon: 'sunny-outline' },
] as const;

export function PoseGuide(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Gradient style={styles.card}>
      <Column flex={1} gap="md">
        <Text variant="headline" color="onGradient" role="heading">
          {t('tryOn.guide.title')}
        </Text>
        {tips.map(({ name, icon }) => (
          <Row key={name} gap="sm">
            <Icon name={icon} size={18} color="gold" />
            <Text variant="caption" color="onGradientVariant">
              {t(`tryOn.guide.${name}`)}
            </Text>
          </Row>
        ))}
      </Column>
      <View style={styles.photo}>
        <Artwork source={poseGuide} contentFit="cover" style={StyleSheet.absoluteFill} />
      </View>
    </Gradient>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 20, borderRadius: radius.xl },
  photo: {
    width: '43%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.onGradient,
    transform: [{ rotate: '3deg' }],
  },
}));
