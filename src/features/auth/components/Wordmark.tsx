import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Layout';
import { Artwork } from '@/components/shared/Artwork';
import { Text } from '@/components/shared/Text';
import logoMark from '@assets/app/logo-mark.png';

const logoSize = { width: 34, height: 34 };

export function Wordmark(): ReactElement {
  return (
    <Row gap="sm">
      <Artwork source={logoMark} style={logoSize} />
      <Text variant="display" color="onGradient" allowFontScaling={false}>
        Tenfold
      </Text>
    </Row>
  );
}
