/** Caches `compute(instance)` for the lifetime of `instance`. */
export function memoizeByInstance<Instance extends object, Value>(
  compute: (instance: Instance) => Value,
): (instance: Instance) => Value {
  const cache = new WeakMap<Instance, Value>();
  return (instance) => {
    const value = cache.get(instance) ?? compute(instance);
    cache.set(instance, value);
    return value;
  };
}
