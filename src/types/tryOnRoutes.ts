import type { Media, NailBox, TryOn } from '@/services/api/schema';

export type TryOnRoutes = {
  /** Without `nailBoxes`, the server detects the nails. */
  TryOnEditor: { photo: Media; nailBoxes?: NailBox[]; initialTryOn?: TryOn };
  AdjustNails: { photo: Media; nailBoxes?: NailBox[] };
  TryOnGallery: undefined;
  TryOnDetail: { tryOnId: string };
};
