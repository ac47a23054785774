import { foodOfRecord, lookupRecordSchema } from '../../core/foods/lookup-record';
import type { FoodLookup } from './food-lookup';
import { request } from './http-request';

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
