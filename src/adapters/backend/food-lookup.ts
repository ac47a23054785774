import { foodOfRecord, lookupRecordSchema } from '../../domain/lookup-record';
import type { FoodLookup } from '../../services/food-lookup';
import { request } from './request';

export const httpFoodLookup = (baseUrl: string): FoodLookup => ({
  isRemote: true,

  async search(query, language) {
    const parameters = new URLSearchParams({ q: query, lang: language }).toString();
    const records = await request(
      `${baseUrl}/foods/search?${parameters}`,
      lookupRecordSchema.array(),
    );
    return records.map(foodOfRecord);
  },
});
