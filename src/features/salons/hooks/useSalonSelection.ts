import { type RefObject, useCallback, useRef, useState } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

import type { SalonSearchResult } from '@/services/api/schema';

const viewabilityConfig = { itemVisiblePercentThreshold: 50 };
const SCROLL_RETRY_DELAY_MS = 100;

export interface SalonSelection {
  selectedSalon: SalonSearchResult | undefined;
  /** Selects the salon and scrolls the list to its card. */
  selectSalon: (salonId: string) => void;
  listProps: Pick<
    FlatListProps<SalonSearchResult>,
    'viewabilityConfig' | 'onViewableItemsChanged' | 'onScrollBeginDrag' | 'onScrollToIndexFailed'
  > & { ref: RefObject<FlatList<SalonSearchResult> | null> };
}

/** Links the map to the list: the selected salon is that of the pressed pin, or else of the first visible card. */
export function useSalonSelection(salons: SalonSearchResult[]): SalonSelection {
  const listRef = useRef<FlatList<SalonSearchResult>>(null);
  const [pressedId, setPressedId] = useState<string>();
  const [visibleId, setVisibleId] = useState<string>();

  // FlatList requires a stable callback.
  const onViewableItemsChanged = useCallback(
    ({ viewableItems: [firstToken] }: { viewableItems: ViewToken<SalonSearchResult>[] }) => {
      if (firstToken) setVisibleId(firstToken.item.id);
    },
    [],
  );

  function findSalon(salonId: string | undefined): SalonSearchResult | undefined {
    return salons.find((salon) => salon.id === salonId);
  }

  function scrollToSalon(salon: SalonSearchResult | undefined): void {
    if (salon) listRef.current?.scrollToItem({ item: salon });
  }

  return {
    selectedSalon: findSalon(pressedId) ?? findSalon(visibleId) ?? salons[0],
    selectSalon: (salonId) => {
      setPressedId(salonId);
      scrollToSalon(findSalon(salonId));
    },
    listProps: {
      ref: listRef,
      viewabilityConfig,
      onViewableItemsChanged,
      onScrollBeginDrag: () => setPressedId(undefined),
      // The card is not measured yet. Scrolling to its estimated offset renders it.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => scrollToSalon(salons[index]), SCROLL_RETRY_DELAY_MS);
      },
    },
  };
}
