/** The table's mark for a nutrient that was not measured. */
const NOT_MEASURED = /^[-−―]$/;

/** A trace is less than half of the smallest amount that the table prints, so it rounds to zero. */
const TRACE = /^tr$/i;

/** An estimate is printed in brackets, and is used like any other figure. */
const withoutBrackets = (cell: string) => cell.replace(/^\((.*)\)$/, '$1');

/** A dagger points to a remark on the method. */
const withoutDagger = (cell: string) => cell.replace(/†$/, '');

/** A cell's figure, `null` when the table says that it is unknown, or `NaN` when it is no figure. */
export function parseFigure(cell: string): number | null {
  const text = withoutBrackets(withoutDagger(cell));
  if (NOT_MEASURED.test(text)) return null;
  if (TRACE.test(text)) return 0;

  return /^\d+(\.\d+)?$/.test(text) ? Number(text) : NaN;
}
