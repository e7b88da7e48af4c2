import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { VersionedSources } from '@/api/ApiClient';
import { sourcesSchema } from '@/api/schemas';
import { INITIAL_SOURCES } from '@/domain/initialSources';
import type { DictionaryTag } from '@/domain/sources';
import { TagDictionary } from '@/domain/tags';
import type { KeyValueStore } from '@/platform/KeyValueStore';

import { decodeValue, encodeValue } from './codec';

const KEY = 'sources';

function isDictionaryTag(tag: Partial<DictionaryTag> | null): boolean {
  const texts = [tag?.key, tag?.labels?.uk, tag?.labels?.en, tag?.labels?.ru];
  return (
    Array.isArray(tag?.aliases) &&
    texts.concat(tag.aliases).every((text) => typeof text === 'string')
  );
}

/** An object schema for each of several hundred tags would take a quarter of the launch time. */
const tagsSchema = z.custom<DictionaryTag[]>(
  (tags) => Array.isArray(tags) && tags.every(isDictionaryTag),
);

const storedSchema = z.object({
  sources: sourcesSchema.extend({ tags: tagsSchema }),
  etag: z.string().nullable(),
});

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
