/** Returns a function that calls `createValue` once per `owner` object, such as a `Runtime`. */
export function memoizeByInstance<Owner extends object, Value extends object>(
  createValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const valuesByOwner = new WeakMap<Owner, Value>();
  return owner => {
    const value = valuesByOwner.get(owner) ?? createValue(owner);
    valuesByOwner.set(owner, value);
    return value;
  };
}
