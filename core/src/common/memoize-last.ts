/** Returns `compute`, which runs again only when an argument differs in identity from the previous call's. */
export function memoizeLast<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!lastCall?.args.every((argument, index) => argument === args[index]))
      lastCall = { args, result: compute(...args) };
    return lastCall.result;
  };
}
