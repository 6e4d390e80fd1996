import type { ReactElement } from 'react';

import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Layout';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import { NoServices } from '@/features/salons/components/SalonServices';
import { formatServiceDetails } from '@/features/salons/utils/salonFormat';
import type { Service } from '@/services/api/schema';
import { formatCompactCents } from '@/utils/numberFormat';

interface Props {
  services: Service[];
  onSelect: (serviceId: string) => void;
}

export function ServiceStep({ services, onSelect }: Props): ReactElement {
  if (services.length === 0) return <NoServices />;
  return (
    <ListCard>
      {services.map((service) => (
        <ListRow
          key={service.id}
          title={service.name}
          subtitle={formatServiceDetails(service)}
          trailing={
            <Row gap="sm">
              <Text variant="subtitle">{formatCompactCents(service.priceCents)}</Text>
              <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
            </Row>
          }
          onPress={() => onSelect(service.id)}
        />
      ))}
    </ListCard>
  );
}
