import { queryOptions, usePrefetchQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { openCatalogue, openCurrent } from '../../core/catalogue/store/open';
import { keepOutgoingFoods } from '../../core/offers/handover-store';
import { readSettings } from '../../core/settings/settings-store';
import { resolveLanguage } from '../../core/text/language';
import { useServices } from '../device/services-context';
import { useDiary } from '../live/diary';

function useCatalogueQueries() {
  const { catalogueFile, deviceLanguages } = useServices();
  const diary = useDiary();

  // Its data is `null` on a first launch and after an update, when there is a copy to be made.
  const lastCopy = queryOptions({
    queryKey: ['connection', 'lastCatalogueCopy'],
    queryFn: () => openCurrent(catalogueFile).catch(() => null),
    gcTime: Infinity,
  });

  async function replaceCopy() {
    const { language } = await readSettings(diary);
    await keepOutgoingFoods(diary, catalogueFile, resolveLanguage(language, deviceLanguages()));
    return openCatalogue(catalogueFile);
  }

  const catalogue = queryOptions({
    queryKey: ['connection', 'catalogue'],
    queryFn: async ({ client }) => (await client.query(lastCopy)) ?? replaceCopy(),
    gcTime: Infinity,
  });
  return { lastCopy, catalogue };
}

/** Starts the first copy early. The diary neither waits for it nor depends on it. */
export const usePrepareCatalogue = () => usePrefetchQuery(useCatalogueQueries().catalogue);

/** Whether the catalogue is still being copied, or why that failed. */
export const useCatalogueState = () =>
  useQuery({ ...useCatalogueQueries().catalogue, retryOnMount: false });

/** Gives a way to await the catalogue, which tries again if it could not be opened before. */
export function useGetCatalogue() {
  const queryClient = useQueryClient();
  const { catalogue } = useCatalogueQueries();

  return () => queryClient.query(catalogue);
}

/** For work that can do without the catalogue: it waits for the opening, but never for a copy. */
export function useCatalogueAtHand() {
  const queryClient = useQueryClient();
  const { lastCopy, catalogue } = useCatalogueQueries();
  const opened = () => queryClient.getQueryData(catalogue.queryKey);

  return {
    isReady: () => opened() !== undefined,
    getIfAtHand: async () => opened() ?? queryClient.query(lastCopy),
  };
}

/** Each screen that asks tries a failed copy again. */
export const useIsCatalogueReady = () =>
  useQuery(useCatalogueQueries().catalogue).data !== undefined;
