import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

interface Props<Item> {
  items: Item[];
  initialIndex?: number;
  /** The page must fill its parent. */
  renderPage: (item: Item) => ReactElement;
  pageHeight: number;
  onIndexChange: (index: number) => void;
}

/** Window-wide pages that swipe horizontally. */
export function Pager<Item extends { id: string }>({
  items,
  initialIndex,
  renderPage,
  pageHeight,
  onIndexChange,
}: Props<Item>): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={{ width, height: pageHeight }}>{renderPage(item)}</View>}
      getItemLayout={(_items, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
    />
  );
}
