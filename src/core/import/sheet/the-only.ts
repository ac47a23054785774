/** The one value that is given, if there is one and no other. */
export function theOnly<Value>(values: readonly (Value | undefined)[]) {
  const given = [...new Set(values)].filter(Boolean);
  return given.length === 1 ? given[0] : undefined;
}
