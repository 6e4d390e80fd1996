import type { ReactElement } from 'react';

import { ListCard } from '@/components/shared/ListCard';
import { NoServices } from '@/features/salons/components/NoServices';
import { ServiceRow } from '@/features/salons/components/ServiceRow';
import { formatServiceDetails } from '@/features/salons/utils/salonFormat';
import type { Service } from '@/services/api/schema';

interface Props {
  services: Service[];
  onSelect: (serviceId: string) => void;
}

export function ServiceStep({ services, onSelect }: Props): ReactElement {
  if (services.length === 0) return <NoServices />;
  return (
    <ListCard>
      {services.map((service) => (
        <ServiceRow
          key={service.id}
          service={service}
          subtitle={formatServiceDetails(service)}
          onPress={() => onSelect(service.id)}
        />
      ))}
    </ListCard>
  );
}
