import { useState } from 'react';

import type { Design } from '@/services/api/schema';

import { DEFAULT_LENGTH, DEFAULT_SHAPE, type Manicure, resolveShape } from '../utils/manicure';

/** Holds the editor's choices. A shape that one design lacks returns with the next design that has it. */
export function useManicure(
  defaultDesign: Design | undefined,
  initialChoices: Partial<Manicure> = {},
): [Manicure | undefined, (changes: Partial<Manicure>) => void] {
  const [choices, setChoices] = useState(initialChoices);
  const { design = defaultDesign, shape = DEFAULT_SHAPE, length = DEFAULT_LENGTH } = choices;
  return [
    design && { design, shape: resolveShape(design, shape), length },
    (changes) => setChoices((current) => ({ ...current, ...changes })),
  ];
}
