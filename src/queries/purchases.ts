import { useEffect, useEffectEvent } from 'react';
import { buy, catchUp, restore } from '../core/purchases/store/purchase-flow';
import { readOrderId, readPendingPurchase } from '../core/purchases/store/purchases';
import { useOnReturn } from './device/app-state';
import { useIsOnline } from './device/connectivity';
import { useServices } from './device/services-context';
import { useDiary, useRead } from './live/diary';

export type Purchases = NonNullable<ReturnType<typeof usePurchases>>;

/** `null` in a build that has no backend. */
export function usePurchases() {
  const diary = useDiary();
  const { purchases, ...services } = useServices();
  if (!purchases) return null;

  const shop = { purchases, ...services };

  return {
    buy: (askUser: () => Promise<boolean>) => buy(diary, shop, askUser),
    restore: (typedKey?: string) => restore(diary, shop, typedKey),
    // A failure changes nothing, and the next occasion tries again.
    catchUp: () => catchUp(diary, shop).catch(() => undefined),
  };
}

/** What became of the last purchase, for someone who does not have semi-premium. */
export const usePurchaseStatus = () =>
  useRead({
    key: ['purchaseStatus'],
    tables: ['purchases'],
    read: async (diary) => {
      const pending = await readPendingPurchase(diary);
      if (pending) return pending.confirmedOrderId ? 'confirmed' : 'unconfirmed';
      return (await readOrderId(diary, 'refunded')) ? 'refunded' : 'none';
    },
  });

export function useReceipt() {
  const { secrets } = useServices();

  return useRead({
    key: ['receipt'],
    tables: ['purchases'],
    read: async (diary) => ({
      orderId: await readOrderId(diary, 'completed'),
      key: await secrets.read('purchaseKey'),
    }),
  });
}

/** Catches up with the backend at launch, on coming online and on each return to the app. */
export function useKeepPurchasesCurrent() {
  const purchases = usePurchases();
  const isOnline = useIsOnline();

  function catchUpIfOnline() {
    if (isOnline) void purchases?.catchUp();
  }

  const onConnectionChange = useEffectEvent(catchUpIfOnline);
  useEffect(() => onConnectionChange(), [isOnline]);
  useOnReturn(catchUpIfOnline);
}
