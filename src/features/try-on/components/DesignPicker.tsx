import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/form/Chip';
import type { Design, DesignStyle } from '@/services/api/schema';
import { spacing } from '@/theme';

import { DesignOption } from './DesignOption';

const designStyles: DesignStyle[] = ['solid', 'french', 'ombre', 'shimmer', 'art'];

interface Props {
  designs: Design[];
  selectedDesign: Design;
  onSelect: (design: Design) => void;
}

export function DesignPicker({ designs, selectedDesign, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [styleFilter, setStyleFilter] = useState<DesignStyle | 'all'>('all');
  // The design that the editor opened with comes first, so that it is visible without scrolling.
  const [firstDesign] = useState(selectedDesign);
  const orderedDesigns = [firstDesign, ...designs.filter(({ id }) => id !== firstDesign.id)];

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('tryOn.editor.style')}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={[styles.options, styles.chips]}
      >
        {(['all', ...designStyles] as const).map((style) => (
          <Chip
            key={style}
            label={t(`tryOn.styles.${style}`)}
            isSelected={style === styleFilter}
            onPress={() => setStyleFilter(style)}
          />
        ))}
      </ScrollView>
      <FlatList
        key={styleFilter}
        horizontal
        role="radiogroup"
        aria-label={t('tryOn.editor.design')}
        data={orderedDesigns.filter(({ style }) => styleFilter === 'all' || style === styleFilter)}
        renderItem={({ item }) => (
          <DesignOption design={item} isSelected={item.id === selectedDesign.id} onSelect={onSelect} />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.options}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  options: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chips: { paddingVertical: spacing.xs },
});
