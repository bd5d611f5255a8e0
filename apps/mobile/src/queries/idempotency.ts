import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';
import { useRef } from 'react';

const KEY_LENGTH = 21;

/** Hermes has no global `crypto`, which nanoid's default generator uses. */
export const createIdempotencyKey: () => string = customRandom(urlAlphabet, KEY_LENGTH, getRandomBytes);

/** Reuses one key until the write succeeds or its input changes, so a retry after a lost response writes once. */
export const useIdempotentMutation = <Input, Result>(
  sendRequest: (input: Input, idempotencyKey: string) => Promise<Result>,
  options: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>,
) => {
  const pendingWrite = useRef<{ serializedInput: string; key: string }>(null);

  return useMutation({
    ...options,
    mutationFn: async (input: Input) => {
      const serializedInput = JSON.stringify(input);
      if (pendingWrite.current?.serializedInput !== serializedInput) {
        pendingWrite.current = { serializedInput, key: createIdempotencyKey() };
      }
      const result = await sendRequest(input, pendingWrite.current.key);
      pendingWrite.current = null;
      return result;
    },
  });
};
