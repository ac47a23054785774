import { useState, type ReactElement } from 'react';
import { DOUBTS, isGrave, type Addition, type Doubt } from '../../../core/import/plan/plan';
import type { SkipReason } from '../../../core/import/rows/row';
import type { Line } from '../../../core/import/sheet/sheet';
import { formatNumber, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { IconDisc } from '../../../ui/controls/icon-button';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { Icon } from '../../../ui/icons/icon';
import { CardList } from '../../../ui/lists/card-list';
import { FactRow } from '../../../ui/lists/fact-row';
import { ListRow } from '../../../ui/lists/list-row';
import { SkippedLine } from './skipped-line';
import { isTaken, type Tally } from './tally';
import { useAdditionText } from './use-addition-text';

/** A doubt or a reason shows this many of its rows until it is opened. */
const FIRST_ROWS = 3;
/** A list lays out every row that it is given, so the rest join it as it is scrolled. */
const PAGE_ROWS = 200;

const TICKED = { icon: 'check', emphasis: 'soft' } as const;
const UNTICKED = { icon: 'subtract', emphasis: 'neutral' } as const;

type Item =
  | Addition
  | Line
  | { doubted: Doubt; additions: Addition[] }
  | { cause: SkipReason; count: number }
  | { opens: string; count: number };

interface ResultListProps {
  tally: Tally;
  header: ReactElement;
  turned: ReadonlySet<Addition>;
  setTaken: (additions: readonly Addition[], isOn: boolean) => void;
}

/** Every row of the file: the doubtful ones, those that are skipped, and then the rest. */
export function ResultList({
  tally: { plan, byDoubt },
  header,
  turned,
  setTaken,
}: ResultListProps) {
  const t = useMessages();
  const textOf = useAdditionText(plan);
  const [opened, setOpened] = useState<readonly string[]>([]);
  const [listed, setListed] = useState(PAGE_ROWS);
  const sure = byDoubt.get(undefined) ?? [];
  const isTicked = (addition: Addition) => isTaken(addition, turned);

  const folded = (opens: string, rows: Item[]): Item[] =>
    rows.length <= FIRST_ROWS + 1 || opened.includes(opens)
      ? rows
      : [...rows.slice(0, FIRST_ROWS), { opens, count: rows.length }];

  const under = (title: string, cards: Item[][]) =>
    cards.map((data, index) => ({ data, title: index === 0 ? title : undefined }));

  const doubtful = DOUBTS.filter((doubt) => byDoubt.has(doubt)).map((doubted) => {
    const additions = byDoubt.get(doubted) ?? [];
    return [{ doubted, additions }, ...folded(doubted, additions)];
  });
  const skipped = [...plan.skipped].map(([cause, lines]) => [
    { cause, count: lines.size },
    ...folded(cause, [...lines]),
  ]);

  function renderRow(item: Item) {
    if ('text' in item) return <SkippedLine source={item} />;
    if ('cause' in item) {
      return <FactRow title={t.import.reasons[item.cause]} detail={t.import.rows(item.count)} />;
    }
    if ('opens' in item) {
      return (
        <ListRow
          title={t.import.showAll(item.count)}
          trailing={<Icon name="down" color="muted" size={18} />}
          onPress={() => setOpened([...opened, item.opens])}
        />
      );
    }
    if ('doubted' in item) {
      const { doubted, additions } = item;
      const count = additions.filter(isTicked).length;

      return (
        <SwitchRow
          title={t.import.reasons[doubted]}
          detail={joinDetails(
            isGrave(doubted) && t.import.takeDoubted[doubted],
            t.import.takenOf(count, additions.length),
          )}
          isOn={count === additions.length}
          onChange={(isOn) => setTaken(additions, isOn)}
        />
      );
    }

    const isOn = isTicked(item);
    return (
      <ListRow
        title={textOf(item)}
        detail={joinDetails(
          t.dates.dayWithYear(item.entry.date),
          t.import.line(formatNumber(item.line)),
        )}
        checked={isOn}
        trailing={<IconDisc {...(isOn ? TICKED : UNTICKED)} size={28} />}
        onPress={() => setTaken([item], !isOn)}
      />
    );
  }

  return (
    <CardList<Item>
      sections={[
        ...under(t.import.doubtful, doubtful),
        ...under(t.import.skipped, skipped),
        ...under(t.import.toAdd, [sure.slice(0, listed)]),
      ]}
      renderRow={renderRow}
      onEndReached={() => listed < sure.length && setListed(listed + PAGE_ROWS)}
      header={header}
    />
  );
}
