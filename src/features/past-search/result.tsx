import type { FoodEntry } from '../../core/entries/food-entry';
import { kcalOf } from '../../core/foods/serving';
import type { MemoNote } from '../../core/memos/memo';
import { highlight, snippet } from '../../core/past/highlight';
import type { Terms } from '../../core/past/terms';
import { findPeriod, type Period } from '../../core/periods/period';
import { formatKcal, formatNumber, joinDetails, joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { periodName, servingText } from '../../i18n/names';
import type { Messages } from '../../i18n/translations';
import { FoodPicture } from '../../parts/foods/food-picture';
import { MemoIcon } from '../../parts/memos/memo-icon';
import { useSetup } from '../../queries/setup';
import { Icon } from '../../ui/icons/icon';
import { Column } from '../../ui/layout/layout';
import { Text } from '../../ui/text/text';
import { Highlighted } from './highlighted';
import { ResultRow } from './result-row';

interface Match {
  terms: Terms;
  /** Why a food was found, if not by its name. */
  why?: string;
}

function entryRow(
  entry: FoodEntry,
  periods: readonly Period[],
  { terms, why }: Match,
  t: Messages,
) {
  const period = findPeriod(periods, entry.periodId);
  const kcal = kcalOf(entry);
  const details = joinDetails(periodName(period, t), servingText(entry));

  const name = highlight(entry.name, terms);
  const brand = highlight(entry.brand ? `${entry.brand} · ` : '', terms);
  // A food that was found by its reading, or its name in the other language, is marked whole.
  const showsMatch = [...name, ...brand].some(({ isMatch }) => isMatch);
  const title = showsMatch || why ? name : [{ text: entry.name, isMatch: true }];
  const caption = [...brand, { text: details, isMatch: false }];

  return (
    <ResultRow
      date={entry.date}
      picture={<FoodPicture food={entry} />}
      label={joinSpoken(entry.name, entry.brand, details, formatKcal(kcal), why)}
      trailing={
        <Column align="flex-end">
          <Text>{formatNumber(kcal)}</Text>
          <Text variant="micro" color="muted">
            kcal
          </Text>
        </Column>
      }
    >
      <Highlighted parts={title} variant="body" />
      <Highlighted parts={caption} variant="caption" color="muted" />
      {why && <Highlighted parts={highlight(why, terms)} variant="caption" color="muted" />}
    </ResultRow>
  );
}

function memoRow(note: MemoNote, terms: Terms, t: Messages) {
  const text = snippet(note.text, terms);
  const [icon] = note.icons;

  return (
    <ResultRow
      isMemo
      date={note.date}
      label={joinSpoken(t.memo.title, text)}
      trailing={icon ? <MemoIcon name={icon} size={26} /> : <Icon name="memo" color="muted" />}
    >
      <Highlighted parts={highlight(text, terms)} variant="label" />
    </ResultRow>
  );
}

/** One component for both kinds, so that a row keeps its views when a keystroke changes its kind. */
export function Result({ found, ...match }: Match & { found: FoodEntry | MemoNote }) {
  const t = useMessages();
  const { periods } = useSetup();

  return 'portion' in found ? entryRow(found, periods, match, t) : memoRow(found, match.terms, t);
}
