import type { Billing, PurchaseOutcome } from '@/platform/Billing';

/** A store in which every purchase ends with `outcome`. Ownership lasts until the next launch. */
export function createDevBilling(outcome: PurchaseOutcome): Billing {
  let isOwned = false;

  return {
    async purchaseRemoveAds() {
      isOwned = outcome === 'owned';
      return outcome;
    },
    async restore() {
      if (outcome === 'error' || outcome === 'unavailable') return outcome;
      return isOwned ? 'owned' : 'notOwned';
    },
    isOwned: async () => isOwned,
  };
}
