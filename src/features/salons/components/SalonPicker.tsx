import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryList } from '@/components/feedback/QueryList';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListCard } from '@/components/shared/ListCard';
import { spacing } from '@/theme';

import { NoSalonsFound } from './NoSalonsFound';
import { SalonRow } from './SalonRow';
import { SalonSearchField } from './SalonSearchField';
import { useArea } from '../hooks/useArea';
import { type SalonFilter, useSalons } from '../hooks/useSalons';
import { useSearchText } from '../hooks/useSearchText';

interface Props {
  filters?: SalonFilter[];
  onSelect: (salonId: string) => void;
}

/** A screen that lists the favourites, then the salons in the customer's area, with a search field. */
export function SalonPicker({ filters = [], onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { inputText, setInputText, searchText } = useSearchText();
  const area = useArea();
  const salonsQuery = useSalons({ searchText: searchText || area.searchText, filters });
  const { data: favourites = [] } = useSalons({ filters: [...filters, 'favourites'] });

  const favouritesSection = (
    <Column gap="md">
      <SectionHeader title={t('salons.favourites.title')} />
      <ListCard>
        {favourites.map((salon) => (
          <SalonRow key={salon.id} salon={salon} onPress={() => onSelect(salon.id)} />
        ))}
      </ListCard>
      <SectionHeader
        title={
          area.searchText
            ? t('salons.search.inCity', { city: area.searchText })
            : t('salons.picker.allSalons')
        }
      />
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={t('salons.picker.title')} />
      <Column style={styles.search}>
        <SalonSearchField text={inputText} onChange={setInputText} />
      </Column>
      <QueryList
        query={salonsQuery}
        rowHeight={88}
        ListHeaderComponent={!searchText && favourites.length > 0 ? favouritesSection : null}
        renderItem={({ item }) => (
          <ListCard>
            <SalonRow salon={item} onPress={() => onSelect(item.id)} />
          </ListCard>
        )}
        emptyState={<NoSalonsFound onReset={searchText ? () => setInputText('') : undefined} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.sm },
});
