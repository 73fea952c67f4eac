/** Remembers a function's result for as long as its argument lives. The argument must never be changed in place. */
export function cached<Key extends object, Result>(resultOf: (key: Key) => Result): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined && !results.has(key)) results.set(key, (result = resultOf(key)));
    return result as Result;
  };
}
