/** How well words fit a food. */
export interface Fit {
  /** The lower the better. One unit is about one Japanese letter of the name that was not typed. */
  cost: number;
  /** Whether the words spell a whole name, all of it but its qualifiers, or less. */
  spells: 'name' | 'head' | 'part';
}

export const better = <Each extends Fit>(a: Each | null, b: Each | null) =>
  a && (!b || a.cost <= b.cost) ? a : b;

export const plus = (fit: Fit | null, cost: number): Fit | null =>
  fit && { spells: fit.spells, cost: fit.cost + cost };

export function bestOf<Each>(options: readonly Each[], fitOf: (option: Each) => Fit | null) {
  let best: Fit | null = null;
  for (const option of options) best = better(best, fitOf(option));
  return best;
}
