import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface Props<Item> {
  items: Item[];
  itemWidth: number;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A horizontal list that extends through its parent's screen gutter. */
export function Carousel<Item extends { id: string }>({
  items,
  itemWidth,
  renderItem,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={{ width: itemWidth }}>{renderItem(item, index)}</View>}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      snapToInterval={itemWidth + spacing.md}
      decelerationRate="fast"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

// The vertical padding leaves room for card shadows, which the list would clip.
const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
