import type { CatalogueFile } from '../../src/platform/sqlite/sqlite';
import { localFoodLookup } from './food-lookup';
import { localPurchaseService, type Ledger } from './purchase-service';

/** What stands in for the backend's clients where there is no backend. */
export const localBackend = (catalogueFile: CatalogueFile, ledger: Ledger) => ({
  foodLookup: localFoodLookup(catalogueFile),
  purchases: localPurchaseService(ledger),
});
