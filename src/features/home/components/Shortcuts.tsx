import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Layout';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { createStylesHook, radius, spacing } from '@/theme';

/** One row of four, which wraps into two pairs when the labels need the room. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  return (
    <Row wraps style={styles.container}>
      <Row style={styles.half}>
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
      </Row>
      <Row style={styles.half}>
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
  return (
    <Touchable onPress={onPress} style={[styles.half, styles.shortcut]}>
      <View style={styles.tile}>
        <Icon name={icon} size={24} color="primary" />
      </View>
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { rowGap: spacing.md },
  half: { flexGrow: 1, minWidth: '50%' },
  shortcut: { alignItems: 'center', gap: 6 },
  tile: { padding: spacing.lg, borderRadius: radius.lg, backgroundColor: colors.primaryContainer },
}));
