import { useQuery, useQueryClient } from '@tanstack/react-query';
import { readOffers } from '../../core/offers/offer-store';
import type { PlateSource } from '../../core/suggestions/plates';
import type { Room } from '../../core/suggestions/room';
import { suggest, type Plate } from '../../core/suggestions/suggest';
import {
  readEverydayFoods,
  readEverydayPlates,
  readHabitualPlates,
  readMenuPlates,
} from '../../core/suggestions/suggestion-store';
import { pausingToDraw } from '../../core/tasks/progress';
import type { DateKey } from '../../core/time/dates';
import { useLanguage } from '../../i18n/language-context';
import { readOptions, useDiary, useRead, type Read } from '../live/diary';
import { useGetCatalogue } from './catalogue';
import { PANTRY_TABLES, usePantry } from './pantry';

/** All that a source could suggest for a day. */
function usePlatesRead(source: PlateSource, date: DateKey): Read<Plate[]> {
  const language = useLanguage();
  const catalogue = useGetCatalogue();
  const pantry = usePantry();

  return {
    key: ['plates', source, date, language],
    tables: source === 'usual' ? ['foodEntries'] : PANTRY_TABLES,
    async read(diary) {
      if (source === 'usual') return readHabitualPlates(diary, date);
      if (source === 'everyday') return readEverydayPlates(await catalogue(), language);
      return readMenuPlates(await catalogue(), await pantry.open(), source);
    },
  };
}

/** They come with what they are for, since the last ones stay while the next are worked out. */
export function useSuggestions(source: PlateSource, date: DateKey, room: Room) {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const platesRead = usePlatesRead(source, date);

  return useRead({
    key: ['suggestions', platesRead.key, room],
    tables: platesRead.tables,
    async read() {
      const pause = pausingToDraw();
      const candidates = await queryClient.query(readOptions(diary, platesRead));
      await pause(0);
      return { source, room, ...(await suggest(candidates, room, pause)) };
    },
  });
}

/** Not `useOffers`, which would get a search of foods ready just as the user picks a shop. */
export function useShopSections(query: string) {
  const pantry = usePantry();

  return useRead({
    key: ['shopSections', pantry.key, query],
    tables: PANTRY_TABLES,
    read: async () =>
      readOffers(await pantry.open(), { shelf: 'chains', query, isFoodsOnly: true }),
  });
}

export function useEverydayFoods() {
  const language = useLanguage();
  const catalogue = useGetCatalogue();

  return useQuery({
    queryKey: ['everydayFoods', language],
    queryFn: async () => readEverydayFoods(await catalogue(), language),
  });
}
