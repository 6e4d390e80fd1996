import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Row } from '../layout/Layout';
import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';

/** An inline error, which a screen reader announces. It renders nothing without `message`. */
export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="bodySmall" color="error">
        {message}
      </Text>
    </Row>
  );
}
