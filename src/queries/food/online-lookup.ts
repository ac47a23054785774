import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { missingIds } from '../../core/catalogue/store/missing-ids';
import { BackendError } from '../../core/failures/backend-error';
import { parseBarcode } from '../../core/foods/barcode';
import type { Food } from '../../core/foods/food';
import { saveOnlineFoods } from '../../core/own-foods/store/kept-foods';
import { useLanguage } from '../../i18n/language-context';
import { useIsOnline } from '../device/connectivity';
import { useServices } from '../device/services-context';
import { useWrite } from '../live/diary';
import { useSaveSettings, useSetup } from '../setup';
import { useCatalogueAtHand } from './catalogue';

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

/** Keeps what the catalogue lacks of a lookup's answer, and gives the ids of that. */
function useKeepFound() {
  const { getIfAtHand } = useCatalogueAtHand();
  const save = useWrite(saveOnlineFoods);

  return async (found: readonly Food[], barcode: string | null) => {
    const catalogue = await getIfAtHand();
    const ids = found.map(({ id }) => id);
    const lacking = catalogue ? await missingIds(catalogue, ids) : ids;

    // An earlier server searches for a code as for a word, and may answer with anything.
    const kept = found.filter(({ id, listing }) =>
      barcode ? listing?.barcodes.includes(barcode) : lacking.includes(id),
    );
    await save(kept, barcode);
    return kept.map(({ id }) => id);
  };
}

/**
 * Looks for words or a barcode. Nothing is sent until `ask` is called, which is `null` while the
 * lookup is not on offer.
 */
export function useOnlineLookup(query: string, onFound: (ids: string[]) => unknown) {
  const { foodLookup, clock } = useServices();
  const language = useLanguage();
  const keep = useKeepFound();
  const isReachable = useIsOnline() && foodLookup?.isRemote === true;
  const isPaused = useIsPaused();
  const saveSettings = useSaveSettings();

  const { mutate, variables, isPending, data, error } = useMutation({
    networkMode: 'always',
    mutationFn: async (asked: string) =>
      keep((await foodLookup?.search(asked, language)) ?? [], parseBarcode(asked)),

    async onError(failure) {
      if (failure instanceof BackendError && failure.kind === 'refused') {
        // If this cannot be saved, the worst that follows is another refusal.
        await saveSettings({ lookupRefusedAtMs: clock.now().getTime() }).catch(() => undefined);
      }
    },
  });

  return {
    ask:
      isReachable && !isPaused
        ? () => mutate(query, { onSuccess: (ids) => void onFound(ids) })
        : null,
    /** The server has refused, and would be on offer otherwise. */
    isPaused: isReachable && isPaused,
    /** How the lookup of this very query went. `foundIds` are of the foods that the catalogue lacks. */
    outcome: variables === query ? { isPending, foundIds: data, error } : null,
  };
}
