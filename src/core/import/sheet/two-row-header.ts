import { isBlank, mealNamed } from '../cells/words';
import { COLUMN_NAMES, FIELDS } from './column-names';
import { findColumn, readHeading, type Column } from './heading';
import { findMealColumns } from './meal-columns';

const namesField = (heading: Column) =>
  FIELDS.some(
    (field) => COLUMN_NAMES[field].names.includes(heading.name) && findColumn(field, [heading]),
  );

/** 朝 above 体重, and Weight above kg, are one name. 食事 above カロリー only groups it with others. */
function joinHeading(upper: string, lower: string) {
  const own = readHeading(lower);
  const asRemark = `${upper} (${lower})`;
  if (own.name === own.unit) return asRemark;

  const joined = readHeading(`${upper} ${lower}`);
  if (namesField(joined) || findMealColumns([joined]).length > 0) return `${upper} ${lower}`;

  return namesField(own) && !mealNamed(lower) ? lower : asRemark;
}

/** The header that two rows make together, or `null` if the lower is no part of it. */
export function joinHeader(upper: readonly string[], lower: readonly string[]): string[] | null {
  const isSubheading = (heading: Column) =>
    heading.unit ?? (heading.name && (namesField(heading) || !upper[heading.index]?.trim()));
  if (/\p{Nd}/u.test(lower.join('')) || !lower.map(readHeading).some(isSubheading)) return null;

  // A merged cell is saved as its text and then empty cells.
  let merged = '';

  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [above = '', below = ''] = [upper[index]?.trim(), lower[index]?.trim()];
    merged = above || merged;
    return isBlank(below) ? above : joinHeading(merged, below);
  });
}
