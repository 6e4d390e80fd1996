import type { Position } from '@/services/location';
import { type Preference, usePreference } from '@/services/preferences';

import { usePosition } from './usePosition';

/** The city of the first result of the last search, such as "Austin, TX". */
export const searchedCityPreference: Preference<string> = {
  key: 'searchedCity',
  scope: 'user',
  defaultValue: '',
};

/** Returns the customer's area: the position, or else the last searched city, or else neither. */
export function useArea(): { position?: Position; searchText?: string } {
  const position = usePosition();
  const [searchedCity] = usePreference(searchedCityPreference);
  return position ? { position } : { searchText: searchedCity || undefined };
}
