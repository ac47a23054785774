/** The diary stores a swatch's name; each theme decides how it looks. */
export const SWATCHES = [
  'red',
  'pink',
  'orange',
  'yellow',
  'lime',
  'green',
  'teal',
  'sky',
  'indigo',
  'purple',
  'brown',
  'grey',
] as const;
export type Swatch = (typeof SWATCHES)[number];

/** A colour for something new: the first that none of its siblings has. */
export const freeSwatch = (siblings: readonly { color: Swatch }[]): Swatch =>
  SWATCHES.find((swatch) => siblings.every(({ color }) => color !== swatch)) ?? SWATCHES[0];
