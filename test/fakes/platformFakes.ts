import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Billing, PurchaseOutcome, RestoreOutcome } from '@/platform/Billing';
import type { Clock } from '@/platform/Clock';
import type { FileStore, StoredFile } from '@/platform/FileStore';
import type { NetworkMonitor, NetworkStatus } from '@/platform/NetworkMonitor';
import { Emitter, type Unsubscribe } from '@/utils/Emitter';

import { TEST_NOW_MS } from './builders';

export class FakeClock implements Clock {
  nowMs = TEST_NOW_MS;

  now(): number {
    return this.nowMs;
  }
}

export class FakeNetworkMonitor implements NetworkMonitor {
  status: NetworkStatus = { isConnected: true, isWifi: true };
  private readonly changes = new Emitter<NetworkStatus>();

  async getStatus(): Promise<NetworkStatus> {
    return this.status;
  }

  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setConnection(connection: 'wifi' | 'cellular' | 'none'): void {
    this.status = { isConnected: connection !== 'none', isWifi: connection === 'wifi' };
    this.changes.emit(this.status);
  }
}

export class FakeLifecycle implements AppLifecycle {
  private isForeground = true;
  private readonly changes = new Emitter<boolean>();

  isInForeground(): boolean {
    return this.isForeground;
  }

  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.changes.emit(isForeground);
  }
}

export class FakeBilling implements Billing {
  purchaseOutcome: PurchaseOutcome = 'owned';
  restoreOutcome: RestoreOutcome = 'notOwned';
  hasOwnership = false;

  async purchaseRemoveAds(): Promise<PurchaseOutcome> {
    return this.purchaseOutcome;
  }

  async restore(): Promise<RestoreOutcome> {
    return this.restoreOutcome;
  }

  async isOwned(): Promise<boolean> {
    return this.hasOwnership;
  }
}

export class FakeFileStore implements FileStore {
  fileByteCount = 10_000;
  readonly files = new Map<string, StoredFile>();
  readonly requestedUrls: string[] = [];
  readonly failingUrls = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly isConnected: () => boolean,
  ) {}

  async downloadFile(url: string, name: string): Promise<StoredFile> {
    this.requestedUrls.push(url);
    if (!this.isConnected() || this.failingUrls.has(url)) throw new Error(`Cannot download ${url}`);
    const file = { name, byteCount: this.fileByteCount, savedAtMs: this.clock.now() };
    this.files.set(name, file);
    return file;
  }

  async getUri(name: string): Promise<string | null> {
    return this.files.has(name) ? `file:///documents/images/${name}` : null;
  }

  async listFiles(): Promise<StoredFile[]> {
    return [...this.files.values()];
  }

  async removeFiles(names: readonly string[]): Promise<void> {
    for (const name of names) this.files.delete(name);
  }
}
