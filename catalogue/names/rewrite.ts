export type Rewrites = readonly (readonly [from: RegExp, to: string])[];

/** Applies the rewrites in order, each to the result of the one before. */
export const rewrite = (text: string, rewrites: Rewrites) =>
  rewrites.reduce((result, [from, to]) => result.replace(from, to), text).trim();
