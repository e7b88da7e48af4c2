import { QueryClient } from '@tanstack/react-query';

import { ApiClient } from '@/api/ApiClient';
import type { AppEvent } from '@/domain/appEvent';
import type { ArticleCard } from '@/domain/article';
import type { Settings } from '@/domain/settings';
import type { Timestamp } from '@/domain/time';
import { Bookmarks } from '@/storage/Bookmarks';
import { ArticleCache } from '@/storage/cache/ArticleCache';
import { DurableStorage } from '@/storage/DurableStorage';
import { ReadFlags } from '@/storage/ReadFlags';
import { SavedImages } from '@/storage/SavedImages';
import { SourceCatalog } from '@/storage/SourceCatalog';
import { ArticleReader } from '@/store/ArticleReader';
import { FilterStore } from '@/store/FilterStore';
import { HistoryStore } from '@/store/HistoryStore';
import { ListPager } from '@/store/ListPager';
import { Purchases } from '@/store/Purchases';
import { Queries } from '@/store/Queries';
import { SettingsStore } from '@/store/SettingsStore';
import { ArticleDownloader } from '@/sync/ArticleDownloader';
import { CacheMaintenance } from '@/sync/CacheMaintenance';
import { Connectivity } from '@/sync/Connectivity';
import { EvictionGuard } from '@/sync/EvictionGuard';
import { FeedbackQueue } from '@/sync/FeedbackQueue';
import { ImageDownloader } from '@/sync/ImageDownloader';
import { reclaimSpace } from '@/sync/reclaimSpace';
import { Refresher } from '@/sync/Refresher';
import { Emitter } from '@/utils/Emitter';
import { logError } from '@/utils/logError';

import type { AppServices } from './AppServices';

/** The app's object graph. Two runtimes must never share one device storage. */
export interface Runtime {
  services: AppServices;
  events: Emitter<AppEvent>;
  queryClient: QueryClient;
  storage: DurableStorage;
  cache: ArticleCache;
  catalog: SourceCatalog;
  savedImages: SavedImages;
  bookmarks: Bookmarks;
  readFlags: ReadFlags;
  settings: SettingsStore;
  filters: FilterStore;
  history: HistoryStore;
  feedback: FeedbackQueue;
  purchases: Purchases;
  connectivity: Connectivity;
  evictionGuard: EvictionGuard;
  maintenance: CacheMaintenance;
  downloader: ArticleDownloader;
  imageDownloader: ImageDownloader;
  refresher: Refresher;
  queries: Queries;
  pager: ListPager;
  articles: ArticleReader;
}

function createQueryClient(): QueryClient {
  // The device storage is the cache, and `Connectivity` decides when a request is attempted.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
}

/**
 * Reads what the first screen needs. It makes no request and evicts nothing: see `startRuntime`.
 * Rejects if device storage cannot be read.
 */
export async function createRuntime(services: AppServices): Promise<Runtime> {
  const { keyValueStore, clock } = services;
  const events = new Emitter<AppEvent>();
  const connectivity = new Connectivity();
  const api = new ApiClient(services.apiUrl, services.fetch);
  api.reachability.subscribe((isReachable) => connectivity.setReachable(isReachable));

  const cache = new ArticleCache(keyValueStore);
  const catalog = new SourceCatalog(keyValueStore);
  const savedImages = new SavedImages(services.fileStore);
  const evictionGuard = new EvictionGuard();
  const reclaim = (): Promise<void> => reclaimSpace(cache, evictionGuard);
  const getServerTime = (): Timestamp | null => cache.getSyncState().cursor;
  const storage = new DurableStorage({
    store: keyValueStore,
    reclaimSpace: reclaim,
    onWriteFailure: () => events.emit({ type: 'saveFailed' }),
  });
  const [settings, filters, history, bookmarks, readFlags, feedback] = await Promise.all([
    SettingsStore.load(storage, services.devicePreferences, clock),
    FilterStore.load(storage, clock),
    HistoryStore.load(storage),
    Bookmarks.load(storage),
    ReadFlags.load(storage, getServerTime),
    FeedbackQueue.load({ api, storage, connectivity, clock, events }),
    cache.load(),
    catalog.load(),
    services.networkMonitor
      .getStatus()
      .then((status) => connectivity.setNetworkStatus(status), logError),
  ]);

  const stores = { cache, catalog, savedImages, bookmarks, readFlags, settings, filters };
  const queries = new Queries(stores);
  const getSettings = (): Settings => settings.state.getState();
  const listMyFeedCards = (limit: number): Promise<ArticleCard[]> => queries.listMyFeedCards(limit);
  const shared = { ...stores, connectivity, evictionGuard, events, clock, getSettings };
  const maintenance = new CacheMaintenance(shared);
  const downloader = new ArticleDownloader({ ...shared, api, reclaimSpace: reclaim });
  const imageDownloader = new ImageDownloader({ ...shared, maintenance, listMyFeedCards });

  return {
    ...stores,
    services,
    events,
    queryClient: createQueryClient(),
    storage,
    history,
    feedback,
    purchases: new Purchases(services.billing, settings, connectivity),
    connectivity,
    evictionGuard,
    maintenance,
    downloader,
    imageDownloader,
    refresher: new Refresher({ ...shared, downloader, imageDownloader, maintenance }),
    queries,
    pager: new ListPager({ ...shared, downloader }),
    articles: new ArticleReader({ ...shared, downloader, imageDownloader }),
  };
}
