/** Makes a value when it is first needed, so that no large pattern is compiled while the app starts. */
export function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

/** Does the work once for each object, and keeps the result for as long as that object lives. */
export function oncePerItem<Item extends object, Value>(work: (item: Item) => Value) {
  const known = new WeakMap<Item, Value>();

  return (item: Item) => {
    const value = known.get(item) ?? work(item);
    known.set(item, value);
    return value;
  };
}
