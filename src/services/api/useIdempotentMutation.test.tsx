import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useIdempotentMutation } from './useIdempotentMutation';

/** Runs one mutation for each of `variablesList` and returns the number of distinct keys sent. */
async function countDistinctKeys(mutationFn, variablesList) {
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const { result } = renderHook(() => useIdempotentMutation({ mutationFn }), { wrapper });
  for (const variables of variablesList) {
    await act(() => Promise.allSettled([result.current.mutateAsync(variables)]));
  }
  return new Set(mutationFn.mock.calls.map(([, header]) => header['Idempotency-Key'])).size;
}

test('reuses the key for a retry after a failure', async () => {
  expect(await countDistinctKeys(jest.fn().mockRejectedValue(new Error('timeout')), [500, 500])).toBe(1);
});

test('creates a new key after a success', async () => {
  expect(await countDistinctKeys(jest.fn().mockResolvedValue({}), [500, 500])).toBe(2);
});

test('creates a new key for different variables', async () => {
  expect(await countDistinctKeys(jest.fn().mockRejectedValue(new Error('timeout')), [500, 1000])).toBe(2);
});
