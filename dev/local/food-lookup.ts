import { searchFoods } from '../../src/core/catalogue/store/foods';
import { openCatalogue } from '../../src/core/catalogue/store/open';
import type { FoodLookup } from '../../src/platform/backend/food-lookup';
import type { CatalogueFile } from '../../src/platform/sqlite/sqlite';

/** Searches the bundled catalogue, and so finds nothing extra. */
export const localFoodLookup = (file: CatalogueFile): FoodLookup => ({
  isRemote: false,

  async search(query, language) {
    const catalogue = await openCatalogue(file);
    try {
      return await searchFoods(catalogue, query, { language });
    } finally {
      await catalogue.close();
    }
  },
});
