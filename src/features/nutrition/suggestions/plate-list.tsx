import type { EatenDay } from '../../../core/nutrition/balance';
import type { PlateSource } from '../../../core/suggestions/plates';
import { lacksFigures, roomOf, type Room } from '../../../core/suggestions/room';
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

function Suggested({ source, room, plates, gap, passed, onLog }: SuggestedProps) {
  const t = useMessages();
  const words = t.suggestions;
  if (room.kcal < MIN_PLATE_KCAL)
    return <EmptyState mood="calm" title={words.full} body={words.fullBody} />;

  const kcal = formatKcal(room.kcal);
  if (plates.length === 0) {
    return (
      <EmptyState
        mood="curious"
        title={words.none}
        body={source === 'usual' ? words.noUsuals : words.noneBody}
      />
    );
  }

  const passedNames = passed.map((key) => t.nutrients[key].short);
  const offer = gap
    ? words.fills(kcal, t.nutrients[gap.key].short, amountText(gap))
    : words.fits(kcal);

  return (
    <>
      {passed.length > 0 ? (
        <Speech mood="calm" text={words.nearest(kcal, passedNames)} />
      ) : (
        <Speech mood="happy" text={offer} />
      )}
      {typeof source === 'object' && <SectionTitle>{source.name}</SectionTitle>}
      {plates.map((plate, index) => (
        <PlateRow
          key={index}
          plate={plate}
          nutrients={[
            ...new Set([gap?.key ?? 'proteinG', 'proteinG', 'saltG', ...passed] as const),
          ]}
          onLog={onLog}
        />
      ))}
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
