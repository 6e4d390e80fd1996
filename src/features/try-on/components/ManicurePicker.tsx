import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasQueryFailed, QueryFailure } from '@/components/feedback/QueryFailure';
import { Skeleton, SkeletonShape } from '@/components/feedback/Skeleton';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Row } from '@/components/layout/Layout';
import type { Design } from '@/services/api/schema';
import { controlHeight } from '@/theme';

import { SWATCH_SIZE } from './DesignOption';
import { DesignPicker } from './DesignPicker';
import { ShapePicker } from './ShapePicker';
import { type Manicure, nailLengths } from '../utils/manicure';

interface Props {
  designsQuery: UseQueryResult<Design[]>;
  manicure: Manicure | undefined;
  onChange: (changes: Partial<Manicure>) => void;
}

export function ManicurePicker({ designsQuery, manicure, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  if (!designsQuery.data || !manicure) {
    return hasQueryFailed(designsQuery) ? (
      <QueryFailure query={designsQuery} isCompact />
    ) : (
      <PickerSkeleton />
    );
  }
  return (
    <>
      <DesignPicker
        designs={designsQuery.data}
        selectedDesign={manicure.design}
        onSelect={(design) => onChange({ design })}
      />
      <ShapePicker
        allowedShapes={manicure.design.shapes}
        selectedShape={manicure.shape}
        onSelect={(shape) => onChange({ shape })}
      />
      <SegmentedControl
        options={nailLengths.map((length) => ({ value: length, label: t(`common.nailLength.${length}`) }))}
        selectedValue={manicure.length}
        onSelect={(length) => onChange({ length })}
      />
    </>
  );
}

function PickerSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonShape height={controlHeight.chip} width="75%" />
      <Row gap="sm">
        {Array.from({ length: 5 }, (_value, index) => (
          <SkeletonShape key={index} height={SWATCH_SIZE} width={SWATCH_SIZE} />
        ))}
      </Row>
      <SkeletonShape height={88} />
      <SkeletonShape height={controlHeight.touchTarget} />
    </Skeleton>
  );
}
