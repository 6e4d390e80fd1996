import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/form/Chip';
import { spacing } from '@/theme';

import type { SalonFilter } from '../hooks/useSalons';

const selectableFilters = ['openNow', 'hasOffers', 'favourites'] as const;

interface Props {
  filters: SalonFilter[];
  onChange: (filters: SalonFilter[]) => void;
}

export function SalonFilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function toggleFilter(filter: SalonFilter): void {
    onChange(filters.includes(filter) ? filters.filter((other) => other !== filter) : [...filters, filter]);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {selectableFilters.map((filter) => (
        <Chip
          key={filter}
          role="checkbox"
          label={t(`salons.filters.${filter}`)}
          isSelected={filters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
