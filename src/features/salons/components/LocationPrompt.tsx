import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PhotoCardsSkeleton } from '@/components/feedback/PhotoCardsSkeleton';
import { Column } from '@/components/layout/Layout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import { usePermission } from '@/hooks/usePermission';
import { usePreference } from '@/services/preferences';
import { useServices } from '@/services/ServicesContext';

import { searchedCityPreference } from '../hooks/useArea';
import { useLocationFix } from '../hooks/usePosition';

/** Discover without a position or a search: it explains the permission, or why there is no position. */
export function LocationPrompt({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status, requestPermission } = usePermission('location');
  const locationFix = useLocationFix();
  const [searchedCity] = usePreference(searchedCityPreference);

  if (!status || locationFix.isFetching) {
    return <PhotoCardsSkeleton hasGutter />;
  }

  const state = status === 'granted' ? 'unavailable' : status;
  const { label, runAction } = {
    undetermined: { label: t('salons.location.allow'), runAction: requestPermission },
    denied: { label: t('common.openSettings'), runAction: () => links.openSettings() },
    unavailable: { label: t('common.retry'), runAction: () => locationFix.refetch() },
  }[state];

  return (
    <ScrollContent>
      <EmptyState
        icon={state === 'denied' ? 'search' : 'location'}
        title={t(`salons.location.${state}.title`)}
        message={t(`salons.location.${state}.message`)}
      >
        <Column gap="xs" align="center">
          <Button
            variant={state === 'denied' ? 'tonal' : 'primary'}
            label={label}
            onPress={() => void runAction()}
          />
          {searchedCity !== '' && (
            <Button
              variant="text"
              icon="time-outline"
              label={t('salons.search.inCity', { city: searchedCity })}
              onPress={() => onSearch(searchedCity)}
            />
          )}
        </Column>
      </EmptyState>
    </ScrollContent>
  );
}
