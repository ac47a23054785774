// A camera copies a table by its rows, by its columns, or partly by each. Whichever it does, a run of
// names is followed by the run of their figures.
import type { Subject } from './label-names';
import { isEnergy, type FigureToken, type NameToken, type Token } from './label-tokens';

/** The figures for one amount of the food. */
export interface LabelColumn {
  basis?: string;
  figures: Map<Subject, FigureToken>;
}

interface Run {
  /** The bases that head it. With any, it begins a new table. */
  bases: string[];
  names: NameToken[];
  figures: FigureToken[];
}

function runsOf(tokens: readonly Token[]): Run[] {
  let run: Run = { bases: [], names: [], figures: [] };
  const runs = [run];

  for (const token of tokens) {
    if (token.kind !== 'figure' && run.figures.length > 0) {
      run = { bases: [], names: [], figures: [] };
      runs.push(run);
    }
    if (token.kind === 'figure') run.figures.push(token);
    else if (token.kind === 'name') run.names.push(token);
    else if (token.kind === 'basis') run.bases.push(token.wording);
    else run.names = [];
  }
  return runs;
}

/** People type "15g protein" as often as "protein 15g". */
function withNamesFirst(tokens: readonly Token[]): readonly Token[] {
  // In "protein bar 200kcal", what stands before the energy is the food's name.
  const firstAt = tokens.findIndex(({ kind }) => kind === 'figure');
  const paired = tokens
    .slice(isEnergy(tokens[firstAt]) ? firstAt : 0)
    .filter((token) => token.kind === 'name' || (token.kind === 'figure' && !isEnergy(token)));
  if (!/^(figurename)+$/.test(paired.map(({ kind }) => kind).join(''))) return tokens;

  return [...tokens.filter((token) => !paired.includes(token)), ...paired.reverse()];
}

/** A drink's label lists what it has none of: たんぱく質・脂質 0g. */
function withSharedZero(names: readonly NameToken[], figures: readonly FigureToken[]) {
  const [figure] = figures;
  const isList = names.length > 1 && names.slice(1).every(({ isJoined }) => isJoined);

  return isList && figures.length === 1 && figure?.value === 0 ? names.map(() => figure) : figures;
}

type Cell = [column: number, subject: Subject, figure: FigureToken];

/** Gives each figure of a run its name. The names that are left over wait for the next run. */
function pairUp(
  waiting: readonly NameToken[],
  given: readonly NameToken[],
  all: readonly FigureToken[],
) {
  const allNames = [...waiting, ...given];
  const energies = all.filter(isEnergy);
  const figures = all.filter((figure) => !isEnergy(figure));
  const others = allNames.filter(({ subject }) => energies.length === 0 || subject !== 'kcal');

  // Of too many names, the first are from the ingredients or a slogan. A table begins at its energy.
  const energyAt = allNames.map(({ subject }) => subject).lastIndexOf('kcal');
  const start = energies.length > 0 ? energyAt + 1 : allNames.length - figures.length;
  const names =
    others.length > figures.length && waiting.length === 0 ? allNames.slice(start) : others;

  // Two energies side by side show that the table was copied row by row.
  const isByRows = energies.length > 1 && all.slice(0, energies.length).every(isEnergy);
  const width = isByRows ? energies.length : names.length;

  const cells = figures.flatMap((figure, at): Cell[] => {
    const [slow, fast] = [Math.floor(at / width), at % width];
    const name = names[isByRows ? slow : fast];
    if (!name) return [];

    return [[isByRows ? fast : slow, name.subject, { ...figure, unit: figure.unit ?? name.unit }]];
  });

  return {
    cells: [...energies.map((figure, column): Cell => [column, 'kcal', figure]), ...cells],
    waiting: energyAt >= 0 || waiting.length > 0 ? names.slice(figures.length) : [],
  };
}

export function columnsOf(tokens: readonly Token[]): LabelColumn[] {
  const hasKcal = tokens.some((token) => 'unit' in token && token.unit === 'kcal');
  const isWanted = ({ unit }: FigureToken) => unit !== '%' && !(unit === 'kj' && hasKcal);

  let table: LabelColumn[] = [{ figures: new Map() }];
  let waiting: readonly NameToken[] = [];
  let lastNames: readonly NameToken[] = [];
  const columns = [...table];

  for (const { bases, names, figures } of runsOf(withNamesFirst(tokens))) {
    if (bases.length > 0) {
      table = bases.map((basis) => ({ basis, figures: new Map() }));
      columns.push(...table);
    }
    // A second column has a basis of its own, and the names of the first.
    if (names.length > 0 || bases.length === 0) lastNames = names;

    const paired = pairUp(waiting, lastNames, withSharedZero(names, figures.filter(isWanted)));
    waiting = paired.waiting;

    for (const [column, subject, figure] of paired.cells) {
      if (!table[column]?.figures.has(subject)) table[column]?.figures.set(subject, figure);
    }
  }
  return columns;
}
