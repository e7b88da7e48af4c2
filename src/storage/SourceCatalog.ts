import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { VersionedSources } from '@/api/ApiClient';
import { sourcesSchema } from '@/api/schemas';
import { INITIAL_SOURCES } from '@/domain/initialSources';
import { TagDictionary } from '@/domain/tags';
import type { KeyValueStore } from '@/platform/KeyValueStore';

import { decodeValue, encodeValue } from './codec';

const KEY = 'sources';

const storedSchema = z.object({ sources: sourcesSchema, etag: z.string().nullable() });

export interface SourceCatalogState extends VersionedSources {
  dictionary: TagDictionary;
}

function toState(versioned: VersionedSources): SourceCatalogState {
  return { ...versioned, dictionary: new TagDictionary(versioned.sources.tags) };
}

/** The last downloaded sources. They survive Clear cache, because bookmarks name publishers. */
export class SourceCatalog {
  readonly state = createStore(() => toState({ sources: INITIAL_SOURCES, etag: null }));

  constructor(private readonly store: KeyValueStore) {}

  async load(): Promise<void> {
    const [value] = await this.store.getMany([KEY]);
    const stored = decodeValue(value, storedSchema);
    if (stored) this.state.setState(toState(stored));
  }

  async save(versioned: VersionedSources): Promise<void> {
    await this.store.setMany([[KEY, encodeValue(versioned)]]);
    this.state.setState(toState(versioned));
  }
}
