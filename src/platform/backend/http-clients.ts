import { httpFoodLookup } from './http-food-lookup';
import { httpPurchaseService } from './http-purchase-service';

/** The services that the backend at this address provides. Without an address there are none. */
export function backendClients(url: string | undefined) {
  if (!url) return { foodLookup: null, purchases: null };

  const baseUrl = url.replace(/\/+$/, '');
  return { foodLookup: httpFoodLookup(baseUrl), purchases: httpPurchaseService(baseUrl) };
}
