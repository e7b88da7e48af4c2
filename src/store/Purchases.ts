import type { Billing, PurchaseOutcome, RestoreOutcome } from '@/platform/Billing';
import type { Connectivity } from '@/sync/Connectivity';

import type { SettingsStore } from './SettingsStore';

/** Only a definite answer from the store changes `adsRemoved`. */
export class Purchases {
  constructor(
    private readonly billing: Billing,
    private readonly settings: SettingsStore,
    private readonly connectivity: Connectivity,
  ) {}

  async purchaseRemoveAds(): Promise<PurchaseOutcome | 'offline'> {
    if (this.connectivity.isOffline()) return 'offline';
    const outcome = await this.billing.purchaseRemoveAds().catch(() => 'error' as const);
    if (outcome === 'owned') this.settings.update({ adsRemoved: true });
    return outcome;
  }

  async restore(): Promise<RestoreOutcome | 'offline'> {
    if (this.connectivity.isOffline()) return 'offline';
    const outcome = await this.billing.restore().catch(() => 'error' as const);
    if (outcome === 'owned' || outcome === 'notOwned') {
      this.settings.update({ adsRemoved: outcome === 'owned' });
    }
    return outcome;
  }

  /** Picks up a purchase that completed while the app was closed. */
  async detectOwnership(): Promise<void> {
    if (this.settings.state.getState().adsRemoved) return;
    if (await this.billing.isOwned().catch(() => false)) this.settings.update({ adsRemoved: true });
  }
}
