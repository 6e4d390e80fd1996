import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';

const customerLinks = [
  { routeName: 'Offers', icon: 'pricetag-outline', titleKey: 'profile.links.offers' },
  { routeName: 'GiftCards', icon: 'gift-outline', titleKey: 'profile.links.giftCards' },
  { routeName: 'Favourites', icon: 'heart-outline', titleKey: 'profile.links.favourites' },
] as const;

export function CustomerLinksCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard>
      {customerLinks.map(({ routeName, icon, titleKey }) => (
        <ListRow
          key={routeName}
          leading={<IconBadge icon={icon} />}
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListCard>
  );
}
