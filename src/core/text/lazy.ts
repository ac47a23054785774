/** Makes a value when it is first needed, so that no large pattern is compiled while the app starts. */
export function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
