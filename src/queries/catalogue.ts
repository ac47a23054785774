import { queryOptions, usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { openCatalogue } from '../core/catalogue/store/open';
import { useServices } from './device/services-context';

function useCatalogueQuery() {
  const { catalogueFile } = useServices();

  return queryOptions({
    queryKey: ['connection', 'catalogue'],
    queryFn: () => openCatalogue(catalogueFile),
    gcTime: Infinity,
  });
}

/** Starts the first copy early. The diary neither waits for it nor depends on it. */
export const usePrepareCatalogue = () => usePrefetchQuery(useCatalogueQuery());

/** Gives a way to await the catalogue, which tries again if it could not be opened before. */
export function useGetCatalogue() {
  const queryClient = useQueryClient();
  const query = useCatalogueQuery();

  return () => queryClient.query(query);
}
