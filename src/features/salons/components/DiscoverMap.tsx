import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/shared/Text';
import type { SalonSearchResult } from '@/services/api/schema';
import type { MapPin, SalonMapProps } from '@/services/salonMap';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook, radius, spacing } from '@/theme';
import { formatCompactCents } from '@/utils/numberFormat';

import { usePosition } from '../hooks/usePosition';
import { calculateMapRegion } from '../utils/calculateMapRegion';

interface Props extends Pick<SalonMapProps, 'insets' | 'onPinPress' | 'onLoadFailure'> {
  salons: SalonSearchResult[];
  selectedSalon: SalonSearchResult;
}

export function DiscoverMap({ salons, selectedSalon, ...mapProps }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { SalonMap } = useServices();
  const position = usePosition();
  if (!SalonMap) return null;

  const region = calculateMapRegion(selectedSalon, position ? [position, ...salons] : salons);
  const pins = salons.map((salon): MapPin => {
    const isSelected = salon.id === selectedSalon.id;
    return {
      id: salon.id,
      lat: salon.lat,
      lng: salon.lng,
      accessibilityLabel: t('salons.discover.pin', { name: salon.name }),
      isSelected,
      content: <SalonPin salon={salon} isSelected={isSelected} />,
    };
  });
  return <SalonMap region={region} pins={pins} userPosition={position} {...mapProps} />;
}

function SalonPin({ salon, isSelected }: { salon: SalonSearchResult; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { name, cheapestService } = salon;
  return (
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Text
          variant="captionBold"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          numberOfLines={1}
          allowFontScaling={false}
          aria-hidden
        >
          {isSelected || !cheapestService ? name : `${formatCompactCents(cheapestService.priceCents)}+`}
        </Text>
      </View>
    </View>
  );
}

// Google Maps draws a pin into a bitmap of its bounds, which would clip a shadow.
const useStyles = createStylesHook((colors) => ({
  touchTarget: { paddingVertical: 6 },
  pin: {
    maxWidth: 150,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPin: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
