export type PurchaseOutcome = 'owned' | 'cancelled' | 'error' | 'unavailable';
export type RestoreOutcome = 'owned' | 'notOwned' | 'error' | 'unavailable';

export interface Billing {
  purchaseRemoveAds(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  isOwned(): Promise<boolean>;
}
