/** Memoizes `compute`, clearing the cache at `maxSize` entries so that a server cannot leak. */
export function memoizeBounded<T>(
  compute: (key: string) => T,
  maxSize: number,
): (key: string) => T {
  const cache = new Map<string, T>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    if (cache.size >= maxSize) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
