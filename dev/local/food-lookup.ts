import { searchFoods } from '../../src/db/catalogue/foods';
import { openCatalogue } from '../../src/db/catalogue/open';
import type { FoodLookup } from '../../src/services/food-lookup';
import type { CatalogueFile } from '../../src/services/sqlite';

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
