import type * as Api from '@/api/generated/hortai.schemas';
import { EMPTY_FILTER_DRAFT, type FilterDraft } from '@/domain/filters';
import { INITIAL_SOURCES } from '@/domain/initialSources';
import { MINUTE_MS, toTimestamp } from '@/domain/time';

export const API_URL = 'https://api.hortai.test';
/** The initial time of the fake device clock and the fake server: 11 January 2027, 10:00 UTC. */
export const TEST_NOW_MS = Date.UTC(2027, 0, 11, 10);

let articleCount = 0;

export function getTimeMinutesAgo(minutes: number): string {
  return toTimestamp(TEST_NOW_MS - minutes * MINUTE_MS);
}

export function buildImageFields(
  mediaId: string,
): Pick<Api.Article, 'imageUrl' | 'thumbnailUrl' | 'isExpandedCandidate'> {
  return {
    imageUrl: `${API_URL}/v1/media/${mediaId}?width=720`,
    thumbnailUrl: `${API_URL}/v1/media/${mediaId}?width=240`,
    isExpandedCandidate: true,
  };
}

/** By default: a unique id, a body, no image, published five minutes ago. */
export function buildArticle(overrides: Partial<Api.Article> = {}): Api.Article {
  articleCount += 1;
  const id = overrides.id ?? `article-${String(articleCount).padStart(6, '0')}`;
  const publishedAt = overrides.publishedAt ?? getTimeMinutesAgo(5);
  return {
    id,
    publisherId: 'obrii',
    rubricId: 'society',
    title: `Title of ${id}`,
    summary: `Summary of ${id}`,
    bodyHtml: `<p>Body of ${id}</p>`,
    bodyStatus: 'ready',
    imageUrl: null,
    thumbnailUrl: null,
    link: `https://outlet.test/${id}`,
    tags: [],
    publishedAt,
    fetchedAt: publishedAt,
    updatedAt: publishedAt,
    isExpandedCandidate: false,
    ...overrides,
  };
}

/** Newest first, ten minutes apart, starting ten minutes ago. */
export function buildArticles(
  count: number,
  getOverrides: (index: number) => Partial<Api.Article> = () => ({}),
): Api.Article[] {
  return Array.from({ length: count }, (_, index) =>
    buildArticle({ publishedAt: getTimeMinutesAgo(10 * (index + 1)), ...getOverrides(index) }),
  );
}

export function buildPublisher(overrides: Partial<Api.Publisher> = {}): Api.Publisher {
  return {
    id: 'obrii',
    name: 'Перший обрій',
    logoUrl: null,
    feedUrl: 'https://outlet.test/rss',
    language: 'uk',
    enabled: true,
    addedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildSponsor(overrides: Partial<Api.Sponsor> = {}): Api.Sponsor {
  return {
    id: 'bookshop',
    advertiser: 'Книгарня',
    title: { uk: 'Зимові книжки', en: 'Winter books', ru: 'Зимние книги' },
    text: { uk: 'Нові видання', en: 'New editions', ru: 'Новые издания' },
    link: 'https://sponsor.test/',
    ...overrides,
  };
}

export function buildSources(overrides: Partial<Api.Sources> = {}): Api.Sources {
  return {
    publishers: [
      buildPublisher(),
      buildPublisher({ id: 'khvylia', name: 'Ділова хвиля' }),
      buildPublisher({ id: 'courier', name: 'Verba Courier', language: 'en' }),
      buildPublisher({ id: 'vestnik', name: 'Вербоградский вестник', language: 'ru' }),
    ],
    rubrics: INITIAL_SOURCES.rubrics.map((rubric) => ({ ...rubric, title: rubric.titles.uk })),
    tags: [
      { key: 'economy', labels: { uk: 'Економіка', en: 'Economy', ru: 'Экономика' }, aliases: [] },
      { key: 'energy', labels: { uk: 'Енергетика', en: 'Energy', ru: 'Энергетика' }, aliases: [] },
      { key: 'health', labels: { uk: 'Здоров’я', en: 'Health', ru: 'Здоровье' }, aliases: [] },
      { key: 'kyiv', labels: { uk: 'Київ', en: 'Kyiv', ru: 'Киев' }, aliases: ['новини києва'] },
    ],
    frequentTags: ['energy', 'kyiv', 'economy'],
    sponsors: [],
    ...overrides,
  };
}

export function buildFilterDraft(overrides: Partial<FilterDraft> = {}): FilterDraft {
  return { ...EMPTY_FILTER_DRAFT, name: 'Filter', ...overrides };
}
