import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import type { Salon } from '@/services/api/schema';
import { formatDate } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/joinDetails';

export function SalonEditorMenu({ salon }: { salon: Salon }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextClosure] = salon.closures;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="list-outline" />}
          title={t('salonEditor.services.title')}
          subtitle={t('salonEditor.services.summary', { serviceCount: salon.services.length })}
          onPress={() => navigation.navigate('SalonServices')}
        />
        <ListRow
          leading={<IconBadge icon="pricetag-outline" />}
          title={t('salonEditor.offers.title')}
          subtitle={t('salonEditor.offers.summary', { offerCount: salon.offers.length })}
          onPress={() => navigation.navigate('SalonOffers')}
        />
        <ListRow
          leading={<IconBadge icon="images-outline" />}
          title={t('salonEditor.portfolio.title')}
          subtitle={t('salonEditor.photoCount', { count: salon.portfolio.length })}
          onPress={() => navigation.navigate('SalonPortfolio')}
        />
        <ListRow
          leading={<IconBadge icon="storefront-outline" />}
          title={t('salonEditor.photos.title')}
          subtitle={t('salonEditor.photoCount', { count: salon.photos.length })}
          onPress={() => navigation.navigate('SalonPhotos')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<IconBadge icon="time-outline" />}
          title={t('salonEditor.hours.title')}
          subtitle={t('salonEditor.hours.summary', { count: Object.keys(salon.hours).length })}
          onPress={() => navigation.navigate('SalonHours')}
        />
        <ListRow
          leading={<IconBadge icon="moon-outline" />}
          title={t('salonEditor.closures.title')}
          subtitle={
            nextClosure
              ? t('salonEditor.closures.summary', { date: formatDate(nextClosure.startDate, 'short') })
              : t('salonEditor.closures.none')
          }
          onPress={() => navigation.navigate('SalonClosures')}
        />
        <ListRow
          leading={<IconBadge icon="options-outline" />}
          title={t('salonEditor.settings.title')}
          subtitle={joinDetails(
            t('salonEditor.settings.chairCount', { count: salon.slotCapacity }),
            salon.autoConfirm ? t('salonEditor.settings.automatic') : t('salonEditor.settings.manual'),
          )}
          onPress={() => navigation.navigate('SalonSettings')}
        />
      </ListCard>
    </>
  );
}
