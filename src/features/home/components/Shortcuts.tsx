import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/layout/Layout';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { createStylesHook, radius, spacing } from '@/theme';

const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

/** One row of four, or two rows of two with large text. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  return (
    <Row justify="center" wraps style={styles.container}>
      <Shortcut
        icon="sparkles-outline"
        label={t('home.shortcuts.tryOn')}
        onPress={() => openTab('TryOnStart')}
      />
      <Shortcut
        icon="pricetag-outline"
        label={t('offers.title')}
        onPress={() => navigation.navigate('Offers')}
      />
      <Shortcut
        icon="gift-outline"
        label={t('home.shortcuts.giftCards')}
        onPress={() => navigation.navigate('GiftCards')}
      />
      <Shortcut
        icon="heart-outline"
        label={t('salons.favourites.title')}
        onPress={() => navigation.navigate('Favourites')}
      />
    </Row>
  );
}

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const minWidth = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '49.99%' : '24.99%';
  return (
    <Touchable onPress={onPress} style={[styles.shortcut, { minWidth }]}>
      <View style={styles.tile}>
        <Icon name={icon} size={24} color="primary" />
      </View>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { rowGap: spacing.md },
  shortcut: { alignItems: 'center', gap: 6 },
  tile: { padding: spacing.lg, borderRadius: radius.lg, backgroundColor: colors.primaryContainer },
}));
