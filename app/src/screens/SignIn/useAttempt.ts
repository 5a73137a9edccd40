import { useMutation } from '@tanstack/react-query';

/** A request made by a button, with its failure as text to show. */
export function useAttempt<Input = void>(
  run: (input: Input) => Promise<unknown>,
) {
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: run,

    gcTime: 0,
  });
  return {
    start: mutate,
    reset,
    busy: isPending,
    done: isSuccess,
    failure: error?.message,
  };
}
