import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { foodsById } from '../core/catalogue/store/foods';
import { BackendError } from '../core/failures/backend-error';
import { saveOnlineFoods } from '../core/own-foods/store/online-foods';
import { useLanguage } from '../i18n/language-context';
import type { FoodLookup } from '../platform/backend/food-lookup';
import { useGetCatalogue } from './catalogue';
import { useIsOnline } from './device/connectivity';
import { useServices } from './device/services-context';
import { useWrite } from './live/diary';
import { useSaveSettings, useSetup } from './setup';

const PAUSE_AFTER_REFUSAL_MS = 10 * 60_000;

function useIsPaused(): boolean {
  const { clock } = useServices();
  const { lookupRefusedAtMs } = useSetup().settings;
  const sinceRefusalMs = () => clock.now().getTime() - lookupRefusedAtMs;

  function subscribe(onEnd: () => void) {
    const timer = setTimeout(onEnd, Math.max(0, PAUSE_AFTER_REFUSAL_MS - sinceRefusalMs()) + 1);
    return () => clearTimeout(timer);
  }

  // In either direction, or a clock that is set back a day would hide the lookup for a day.
  return useSyncExternalStore(subscribe, () => Math.abs(sinceRefusalMs()) < PAUSE_AFTER_REFUSAL_MS);
}

/** Nothing is sent until `ask` is called. It is `null` while the lookup is not on offer. */
export function useOnlineLookup(words: string) {
  const { foodLookup, clock } = useServices();
  const language = useLanguage();
  const catalogue = useGetCatalogue();
  const save = useWrite(saveOnlineFoods);
  const isOnline = useIsOnline();
  const isPaused = useIsPaused();
  const saveSettings = useSaveSettings();

  const { mutate, isPending, data, error } = useMutation({
    networkMode: 'always',

    async mutationFn(lookup: FoodLookup) {
      const found = await lookup.search(words, language);
      const ids = found.map(({ id }) => id);
      const bundled = await foodsById(await catalogue(), ids, language);
      const extra = found.filter(({ id }) => !bundled.some((food) => food.id === id));

      await save(extra, words);
      return extra.length;
    },

    async onError(failure) {
      if (failure instanceof BackendError && failure.kind === 'refused') {
        // If this cannot be saved, the worst that follows is another refusal.
        await saveSettings({ lookupRefusedAtMs: clock.now().getTime() }).catch(() => undefined);
      }
    },
  });

  return {
    ask: foodLookup?.isRemote && isOnline && !isPaused ? () => mutate(foodLookup) : null,
    isPending,
    /** How many foods it found that the catalogue does not have. */
    extraCount: data,
    error,
  };
}
