import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Row } from '@/components/layout/Layout';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import type { Salon } from '@/services/api/schema';
import { useServices } from '@/services/ServicesContext';
import { spacing, useTheme } from '@/theme';
import { showErrorToast } from '@/utils/feedback';

import { FavouriteButton } from './FavouriteButton';
import { formatAddress } from '../utils/salonFormat';

const BAR_HEIGHT = 60;

interface Props {
  salon: Salon;
  photoHeight: number;
  scrollOffset: SharedValue<number>;
}

/** Buttons over the photos. A background and the salon's name fade in as the photos scroll away. */
export function SalonHeaderBar({ salon, photoHeight, scrollOffset }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  const opaqueOffset = photoHeight - top - BAR_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [opaqueOffset - BAR_HEIGHT, opaqueOffset], [0, 1], 'clamp'),
  }));

  function shareSalon(): void {
    const link = `tenfold://salons/${salon.id}`;
    sharing
      .shareText(t('salons.detail.shareText', { name: salon.name, address: formatAddress(salon), link }))
      .catch(showErrorToast);
  }

  return (
    <View style={styles.overlay}>
      <Row gap="sm" style={[styles.bar, { paddingTop: top, height: top + BAR_HEIGHT }]}>
        {/* Keeps the status bar legible on any photo. */}
        <LinearGradient colors={[`${background}B3`, `${background}00`]} style={StyleSheet.absoluteFill} />
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: background }, fadeStyle]} />
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        <Animated.View style={[styles.title, fadeStyle]} aria-hidden>
          <Text variant="subtitle" numberOfLines={1}>
            {salon.name}
          </Text>
        </Animated.View>
        <IconButton icon="share-outline" label={t('salons.detail.share')} onPress={shareSalon} />
        <FavouriteButton salon={salon} />
      </Row>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: { paddingHorizontal: spacing.lg },
  title: { flex: 1, marginLeft: spacing.xs },
});
