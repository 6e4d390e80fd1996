import { t } from 'i18next';

import type { Design, NailLength, NailShape, TryOn } from '@/services/api/schema';

/** The choices that determine how the nails look. */
export type Manicure = Pick<TryOn, 'design' | 'shape' | 'length'>;

export const nailShapes: NailShape[] = ['square', 'round', 'almond', 'coffin', 'stiletto'];
export const nailLengths: NailLength[] = ['short', 'medium', 'long'];
export const DEFAULT_SHAPE: NailShape = 'almond';
export const DEFAULT_LENGTH: NailLength = 'medium';

/** Returns `preferredShape` when `design` allows it, and otherwise a shape that it allows. */
export function resolveShape(design: Design, preferredShape: NailShape): NailShape {
  const candidates = [preferredShape, DEFAULT_SHAPE, ...nailShapes];
  return candidates.find((shape) => design.shapes.includes(shape)) ?? preferredShape;
}

export function formatShapeAndLength({ shape, length }: Manicure): string {
  return `${t(`common.nailShape.${shape}`)} · ${t(`common.nailLength.${length}`)}`;
}

export function formatPreviewLabel(manicure: Manicure): string {
  return t('tryOn.previewLabel', { design: manicure.design.name, details: formatShapeAndLength(manicure) });
}
