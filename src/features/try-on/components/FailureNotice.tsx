import type { ReactElement } from 'react';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { IconBadge } from '@/components/shared/IconBadge';
import { Text } from '@/components/shared/Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

export function FailureNotice({ icon, title, message, action }: Props): ReactElement {
  return (
    <Card padding="md" gap="md">
      <Row gap="md" role="alert" aria-live="polite">
        <IconBadge icon={icon} tone="warning" />
        <Column flex={1}>
          <Text variant="bodySmallBold">{title}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {message}
          </Text>
        </Column>
      </Row>
      <Button variant="tonal" isCompact {...action} />
    </Card>
  );
}
