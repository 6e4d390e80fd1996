import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/services/api/ApiProvider';
import { invalidateApiQueries } from '@/services/api/queryClient';

interface FavouriteState {
  isFavourite: boolean;
  toggleFavourite: () => void;
}

/** `isFavourite` changes at once, and reverts if the request fails. */
export function useFavourite(
  salon: { id: string; isFavourite: boolean },
  onAdded: () => void,
): FavouriteState {
  const api = useApi();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: async (isFavourite: boolean) => {
      const request = { params: { path: { id: salon.id } } };
      if (isFavourite) await api.PUT('/salons/{id}/favourite', request);
      else await api.DELETE('/salons/{id}/favourite', request);
    },
    // The scope sends rapid toggles in order.
    scope: { id: `favourite-${salon.id}` },
    // Returning the refetch keeps the mutation pending until `salon` has the new value.
    onSuccess: (_data, isFavourite) => {
      if (isFavourite) onAdded();
      return invalidateApiQueries(queryClient);
    },
    meta: { skipsInvalidation: true },
  });
  const isFavourite = mutation.isPending ? mutation.variables : salon.isFavourite;
  return { isFavourite, toggleFavourite: () => mutation.mutate(!isFavourite) };
}
