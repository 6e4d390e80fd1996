import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { TextButton } from '@/components/shared/TextButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook, radius, spacing } from '@/theme';

import { DiscoverMap } from '../components/DiscoverMap';
import { DiscoverResults } from '../components/DiscoverResults';
import { SalonFilterChips } from '../components/SalonFilterChips';
import { SalonSearchField } from '../components/SalonSearchField';
import { useDiscoverSearch } from '../hooks/useDiscoverSearch';
import { useSalonSelection } from '../hooks/useSalonSelection';

/** A shorter window has no room for a whole card under the map, so it starts with the list. */
const MIN_MAP_WINDOW_HEIGHT = 660;
const MAP_HEIGHT_FRACTION = 0.25;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isOnline = useIsOnline();
  const { SalonMap } = useServices();
  const search = useDiscoverSearch();
  const salons = search.salonsQuery?.data ?? [];
  const { selectedSalon, selectSalon, listProps } = useSalonSelection(salons);
  const [isMapSelected, setIsMapSelected] = useState(windowHeight >= MIN_MAP_WINDOW_HEIGHT);
  const [controlsHeight, setControlsHeight] = useState(0);

  const isMapAvailable = SalonMap !== null && isOnline && selectedSalon !== undefined;
  const isMapVisible = isMapAvailable && isMapSelected;
  const mapHeight = windowHeight * MAP_HEIGHT_FRACTION;
  // The results cover the map while the keyboard covers their usual position.
  const resultsOffset = isMapVisible && !isKeyboardVisible ? mapHeight : 0;

  return (
    <Screen variant="fullBleed">
      {isMapVisible && (
        <View style={[styles.map, { height: controlsHeight + mapHeight + radius.xl }]}>
          <DiscoverMap
            salons={salons}
            selectedSalon={selectedSalon}
            insets={{ top: controlsHeight, bottom: radius.xl }}
            onPinPress={selectSalon}
            onLoadFailure={() => setIsMapSelected(false)}
          />
        </View>
      )}
      <Column
        gap="xs"
        style={{ paddingTop: top + spacing.sm }}
        onLayout={({ nativeEvent }) => setControlsHeight(Math.round(nativeEvent.layout.height))}
      >
        <OfflineBanner />
        <SalonSearchField text={search.inputText} onChange={search.setInputText} />
        <SalonFilterChips filters={search.filters} onChange={search.setFilters} />
      </Column>
      <View style={[styles.results, { marginTop: resultsOffset }]}>
        <DiscoverResults
          search={search}
          listProps={listProps}
          viewToggle={
            isMapAvailable && (
              <TextButton
                icon={isMapVisible ? 'list' : 'map-outline'}
                label={t(isMapVisible ? 'salons.discover.list' : 'salons.discover.map')}
                onPress={() => setIsMapSelected(!isMapSelected)}
              />
            )
          }
        />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
  results: {
    flex: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
}));
