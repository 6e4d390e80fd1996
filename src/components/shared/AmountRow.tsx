import type { ReactElement } from 'react';

import { formatCents, formatSigned } from '@/utils/numberFormat';

import { Text } from './Text';
import { Column, Row } from '../layout/Layout';

interface Props {
  label: string;
  amountCents: number;
  /** A deduction shows the positive `amountCents` as a negative amount. */
  kind?: 'charge' | 'deduction' | 'total';
}

/** One line of a bill. */
export function AmountRow({ label, amountCents, kind = 'charge' }: Props): ReactElement {
  const color = kind === 'deduction' ? 'success' : 'onSurface';
  return (
    <Row gap="md" accessible>
      <Column flex={1}>
        <Text variant={kind === 'total' ? 'subtitle' : 'bodySmall'} color={color}>
          {label}
        </Text>
      </Column>
      <Text variant={kind === 'total' ? 'subtitle' : 'bodySmallBold'} color={color}>
        {kind === 'deduction' ? formatSigned(-amountCents, formatCents) : formatCents(amountCents)}
      </Text>
    </Row>
  );
}
