import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Layout';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Text } from '@/components/shared/Text';
import type { Service } from '@/services/api/schema';
import { formatCompactCents } from '@/utils/numberFormat';

interface Props {
  service: Service;
  subtitle: string;
  onPress: () => void;
}

export function ServiceRow({ service, subtitle, onPress }: Props): ReactElement {
  return (
    <ListRow
      title={service.name}
      subtitle={subtitle}
      trailing={
        <Row gap="sm">
          <Text variant="subtitle">{formatCompactCents(service.priceCents)}</Text>
          <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
