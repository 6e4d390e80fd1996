import { hashKey, useQuery, useQueryClient, skipToken } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/services/api/ApiProvider';
import { readBody } from '@/services/api/client';
import type { Media, NailBox, TryOn, TryOnRequest } from '@/services/api/schema';
import type { TryOnRoutes } from '@/types/tryOnRoutes';

import { tryOnKeys, useTryOn } from './useTryOns';
import type { Manicure } from '../utils/manicure';

interface Preview {
  /** The render of the current choices. */
  currentTryOn: TryOn | undefined;
  /** currentTryOn or, until that is available, the render before it. */
  visibleTryOn: TryOn | undefined;
  isRendering: boolean;
  error: Error | null;
  retryRender: () => void;
}

function buildRequest(
  photo: Media,
  { design, shape, length }: Manicure,
  nailBoxes?: NailBox[],
): TryOnRequest {
  return { mediaId: photo.id, designId: design.id, shape, length, nailBoxes };
}

/**
 * Renders `manicure` on the editor's photo. Each request is its own query, so a slow response
 * cannot replace a newer one, and returning to earlier choices sends nothing.
 */
export function usePreview(
  { photo, nailBoxes, initialTryOn }: TryOnRoutes['TryOnEditor'],
  manicure: Manicure | undefined,
): Preview {
  const api = useApi();
  const queryClient = useQueryClient();
  const request = manicure && buildRequest(photo, manicure, nailBoxes);
  const initialRequest = initialTryOn && buildRequest(photo, initialTryOn, initialTryOn.nailBoxes);
  const queryKey = [...tryOnKeys.previews, request] as const;

  async function createTryOn(body: TryOnRequest): Promise<TryOn> {
    const tryOn = await readBody(api.POST('/tryons', { body }));
    void queryClient.invalidateQueries({ queryKey: tryOnKeys.lists });
    return tryOn;
  }

  const { data, isFetching, error, refetch } = useQuery({
    queryKey,
    queryFn: request ? () => createTryOn(request) : skipToken,
    initialData:
      hashKey(queryKey) === hashKey([...tryOnKeys.previews, initialRequest]) ? initialTryOn : undefined,
    // A refetch would create a second try-on.
    staleTime: 'static',
  });
  const [visibleTryOn, setVisibleTryOn] = useState(initialTryOn);
  if (data && data !== visibleTryOn) setVisibleTryOn(data);
  // Saving or booking changes isSaved, which only the try-on's own query follows.
  const currentTryOn = useTryOn(data?.id, data).data;

  return { currentTryOn, visibleTryOn, isRendering: isFetching, error, retryRender: () => void refetch() };
}
