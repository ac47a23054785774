import { useQuery } from '@tanstack/react-query';
import type { PlateSource } from '../../core/suggestions/plates';
import {
  readEverydayFoods,
  readEverydayPlates,
  readHabitualPlates,
  readMenuPlates,
} from '../../core/suggestions/suggestion-store';
import type { DateKey } from '../../core/time/dates';
import { useLanguage } from '../../i18n/language-context';
import { useRead } from '../live/diary';
import { useGetCatalogue } from './catalogue';
import { PANTRY_TABLES, usePantry } from './pantry';

/** All that a source could suggest for a day. */
export function usePlates(source: PlateSource, date: DateKey) {
  const language = useLanguage();
  const catalogue = useGetCatalogue();
  const pantry = usePantry();

  return useRead({
    key: ['plates', source, date, language],
    tables: source === 'usual' ? ['foodEntries'] : PANTRY_TABLES,
    async read(diary) {
      if (source === 'usual') return readHabitualPlates(diary, date);
      if (source === 'everyday') return readEverydayPlates(await catalogue(), language);
      return readMenuPlates(await catalogue(), await pantry.open(), source);
    },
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
