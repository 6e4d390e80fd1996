import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

type Options<Result, Variables> = Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'> & {
  mutationFn: (variables: Variables, header: { 'Idempotency-Key': string }) => Promise<Result>;
};

/**
 * useMutation for a request that takes an Idempotency-Key. Equal variables reuse one key until they succeed,
 * so retrying a request whose response was lost does not repeat its effect.
 */
export function useIdempotentMutation<Result, Variables = void>({
  mutationFn,
  ...options
}: Options<Result, Variables>): UseMutationResult<Result, Error, Variables> {
  const keysByVariables = useRef(new Map<string, string>());
  return useMutation({
    ...options,
    mutationFn: async (variables) => {
      const serializedVariables = JSON.stringify(variables);
      const key = keysByVariables.current.get(serializedVariables) ?? randomUUID();
      keysByVariables.current.set(serializedVariables, key);
      const result = await mutationFn(variables, { 'Idempotency-Key': key });
      keysByVariables.current.delete(serializedVariables);
      return result;
    },
  });
}
