import { roundTo } from '../numbers/numbers';
import { knownFigures, NUTRIENTS, saltOfSodium, type Figures } from '../nutrients/nutrients';
import { foldWidth } from '../text/characters';
import { basisOf, CONTENTS } from './label-basis';
import { columnsOf, type LabelColumn } from './label-columns';
import { respellLabel } from './label-spelling';
import { isEnergy, tokensOf, type FigureToken } from './label-tokens';

export const LABEL_MAX_LENGTH = 2000;

export interface LabelReading {
  /** What was typed before the figures. May be empty. */
  name: string;
  /** What the figures are for, if the text says. */
  basis: { label: string; grams: number | null } | null;
  kcal: number | null;
  figures: Figures;
  /** How figures came about that do not stand in the text. */
  workings: ('range' | 'sodium' | 'carbParts')[];
}

const KCAL_IN: Record<string, number> = { kcal: 1, kj: 1 / 4.184 };
const GRAMS_IN: Record<string, number> = { g: 1, mg: 1e-3, μg: 1e-6, ug: 1e-6, mcg: 1e-6 };

/** `null` where the figure's unit measures something else. */
function amountIn(unit: string, figure?: FigureToken): number | null {
  const sizes = unit === 'kcal' ? KCAL_IN : GRAMS_IN;
  const [from, to] = [sizes[figure?.unit ?? unit], sizes[unit]];

  return figure && from && to ? roundTo((figure.value * from) / to, unit === 'kcal' ? 1 : 3) : null;
}

/** The fullest column and, of two such, the one for a pack or a serving. */
const worthOf = ({ basis = '', figures }: LabelColumn) =>
  figures.size + (/^100 (g|ml)$/.test(basisOf(basis)?.label ?? '') ? 0 : 0.5);

/** Only a typed line has one. What a camera copies begins anywhere. */
function nameIn(text: string, tokens: ReturnType<typeof tokensOf>): string {
  if (/\n|栄養成分|nutrition/i.test(text)) return '';

  const first = tokens.find((token, index) => {
    const next = tokens[index + 1];
    if (token.kind !== 'name') return token.kind !== 'break';
    return token.subject === 'kcal' || (next?.kind === 'figure' && !isEnergy(next));
  });
  return foldWidth(text)
    .replace(/\s+/g, ' ')
    .slice(0, first?.at)
    .replace(/[\s:(,、約]+$/, '');
}

/**
 * Reads a nutrition label as a phone's camera copies it, or figures as people type them:
 * `200kcal P15 F8 C12`. `null` if it has none, or is too long to be a label.
 */
export function readLabel(text: string): LabelReading | null {
  if (text.length > LABEL_MAX_LENGTH) return null;

  const respelt = respellLabel(text.trim());
  const tokens = tokensOf(respelt.replace(CONTENTS, ''));
  const columns = columnsOf(tokens);
  const best = columns.reduce((a, b) => (worthOf(b) > worthOf(a) ? b : a));

  const kcal = amountIn('kcal', best.figures.get('kcal'));
  const figures = knownFigures((key) => amountIn(NUTRIENTS[key].unit, best.figures.get(key)));

  const workings: LabelReading['workings'] = [];
  if ([...best.figures].some(([subject, { isRange }]) => isRange && subject !== 'other')) {
    workings.push('range');
  }
  const saltG = saltOfSodium(amountIn('mg', best.figures.get('sodiumMg')));
  if (figures.saltG === undefined && saltG !== null) {
    figures.saltG = roundTo(saltG, 2);
    workings.push('sodium');
  }
  const { carbG, netCarbG, fibreG } = figures;
  if (carbG === undefined && netCarbG !== undefined && fibreG !== undefined) {
    figures.carbG = roundTo(netCarbG + fibreG, 3);
    workings.push('carbParts');
  }
  if (kcal === null && Object.keys(figures).length === 0) return null;

  // A basis may also stand under its table.
  const wording =
    best.basis ?? columns.find((each) => each.basis && each.figures.size === 0)?.basis;
  const basis = wording ? basisOf(wording, CONTENTS.exec(respelt)?.[1]) : null;

  return { name: nameIn(text.trim(), tokens), basis, kcal, figures, workings };
}

/** The figures in a query such as `200kcal P15 F8 C12`. Kcal alone are an entry, and not a food. */
export function typedFigures(query: string): LabelReading | null {
  // Nearly every keystroke ends here, before the patterns above are compiled.
  if (!/cal|カロリー|エネルギー|熱量/i.test(foldWidth(query))) return null;

  const reading = readLabel(query);
  return reading && reading.kcal !== null && Object.keys(reading.figures).length > 0
    ? reading
    : null;
}
