import type { Billing } from '../Billing';

/** No store library is bound in this release, so ownership is never granted. */
export function createBilling(): Billing {
  return {
    purchaseRemoveAds: async () => 'unavailable',
    restore: async () => 'unavailable',
    isOwned: async () => false,
  };
}
