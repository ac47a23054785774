import type { EatenDay } from '../../../core/nutrition/balance';
import type { PlateSource } from '../../../core/suggestions/plates';
import { lacksFigures, passedLimits, roomOf, type Room } from '../../../core/suggestions/room';
import { MIN_PLATE_KCAL, type Plate, type Suggestions } from '../../../core/suggestions/suggest';
import { formatKcal } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { amountText } from '../../../i18n/nutrient-text';
import { useEater } from '../../../queries/food/nutrition';
import { useSuggestions } from '../../../queries/food/suggestions';
import { Speech } from '../../../ui/characters/speech';
import { ScrollBody } from '../../../ui/layout/screen';
import { SectionTitle } from '../../../ui/lists/section-title';
import { EmptyState } from '../../../ui/status/empty-state';
import { Loaded } from '../../../ui/status/loaded';
import { Caption } from '../../../ui/text/text';
import { PlateRow } from './plate-row';

interface PlateListProps {
  source: PlateSource;
  day: EatenDay;
  onLog: (name: string, plate: Plate) => unknown;
}

interface SuggestedProps extends Suggestions, Omit<PlateListProps, 'day'> {
  room: Room;
}

function Suggested({ source, room, plates, gap, onLog }: SuggestedProps) {
  const t = useMessages();
  const words = t.suggestions;
  if (room.kcal < MIN_PLATE_KCAL)
    return <EmptyState mood="calm" title={words.full} body={words.doEat} />;

  const kcal = formatKcal(room.kcal);
  const passed = passedLimits(room).map((key) => t.nutrients[key].short);
  const isNarrowed = passed.length > 0;

  if (plates.length === 0) {
    const cause = isNarrowed ? words.noneWithout(kcal, passed) : words.noneBody;
    const body = source === 'usual' && !isNarrowed ? words.noUsuals : `${cause}\n\n${words.doEat}`;

    return <EmptyState mood="calm" title={words.none} body={body} />;
  }

  const shop = typeof source === 'object' ? source : null;
  const offer = gap
    ? words.fills(kcal, t.nutrients[gap.key].short, amountText(gap))
    : words.fits(kcal);

  return (
    <>
      <Speech isStill mood="happy" text={isNarrowed ? words.without(kcal, passed) : offer} />
      {shop && <SectionTitle>{shop.name}</SectionTitle>}
      {plates.map((plate, index) => (
        <PlateRow
          key={index}
          plate={plate}
          nutrients={[...new Set([gap?.key ?? 'proteinG', 'proteinG', 'saltG'] as const)]}
          isUnderShop={shop !== null}
          onLog={onLog}
        />
      ))}
      {isNarrowed && <Caption centered>{words.doEat}</Caption>}
      {lacksFigures(room, plates.flat()) && <Caption centered>{words.unchecked}</Caption>}
      {source === 'everyday' && <Caption centered>{words.estimates}</Caption>}
    </>
  );
}

export function PlateList({ source, day, onLog }: PlateListProps) {
  const query = useSuggestions(source, day.date, roomOf(day, useEater()));

  return (
    <ScrollBody>
      <Loaded query={query}>{(suggestions) => <Suggested {...suggestions} onLog={onLog} />}</Loaded>
    </ScrollBody>
  );
}
