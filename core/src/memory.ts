import isEqual from 'fast-deep-equal';

/**
 * Calls a pure function, or gives its last result for equal arguments. One
 * result is kept for each record that is the first argument, or the first item
 * of it, and goes when that record does. Neither arguments nor results may be
 * changed afterwards.
 */
export type Recall = <Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
  ...args: Args
) => Result;

/** For records that are read anew each time, as on the server. */
export const afresh: Recall = (compute, ...args) => compute(...args);

interface Call {
  args: unknown[];
  result: unknown;
}

/** For records that outlive a change of their neighbours, as on the phone. */
export function newMemory(): Recall {
  const callsOf = new WeakMap<object, WeakMap<object, Call>>();
  return (compute, ...args) => {
    let calls = callsOf.get(compute);
    if (!calls) {
      callsOf.set(compute, (calls = new WeakMap()));
    }
    const first: unknown = Array.isArray(args[0]) ? args[0][0] : args[0];
    const owner = (typeof first === 'object' && first) || compute;
    const last = calls.get(owner);
    if (last && isEqual(last.args, args)) {
      // The next comparison is then by identity.
      last.args = args;
      return last.result as ReturnType<typeof compute>;
    }
    const result = compute(...args);
    calls.set(owner, { args, result });
    return result;
  };
}
