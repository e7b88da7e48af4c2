import * as fc from 'fast-check';

import type { ArticleCard } from '@/domain/article';
import {
  assignForms,
  buildFeedRows,
  type FeedItem,
  type FeedRow,
  type FeedRowOptions,
} from '@/domain/feedRows';

import { buildArticle, buildImageFields, buildSponsor } from '../../fakes/builders';

const PARAMETERS = { seed: 20_270_111, numRuns: 200 };

const cardsArbitrary = fc
  .array(fc.boolean(), { maxLength: 60, size: 'max' })
  .map((flags) => flags.map((hasImage) => buildArticle(hasImage ? buildImageFields('photo') : {})));

function buildRows(items: FeedItem[], options: Partial<FeedRowOptions> = {}): FeedRow[] {
  return buildFeedRows(items, {
    expandedMode: 'sometimes',
    showImages: true,
    sponsors: [],
    ...options,
  });
}

function assignNewForms(cards: ArticleCard[]): FeedItem[] {
  return assignForms(cards, new Map());
}

function reassignForms(cards: ArticleCard[], shown: FeedItem[]): FeedItem[] {
  return assignForms(cards, new Map(shown.map(({ card, form }) => [card.id, form])));
}

function getMinimumDistance(rows: FeedRow[], type: FeedRow['type']): number {
  const indexes = rows.flatMap((row, index) => (row.type === type ? index : []));
  return Math.min(...indexes.slice(1).map((index, offset) => index - (indexes[offset] ?? 0)));
}

function assertProperty(check: (cards: ArticleCard[], others: ArticleCard[]) => void): void {
  fc.assert(fc.property(cardsArbitrary, cardsArbitrary, check), PARAMETERS);
}

test('"sometimes" expands every sixth card when all have images', () => {
  const cards = Array.from({ length: 13 }, () => buildArticle(buildImageFields('photo')));

  const rows = buildRows(assignNewForms(cards));

  expect(rows.flatMap((row, index) => (row.type === 'expanded' ? index : []))).toEqual([0, 6, 12]);
});

test('"sometimes" keeps expanded cards six positions apart, also after new cards arrive', () => {
  assertProperty((cards, arrivals) => {
    const items = reassignForms([...arrivals, ...cards], assignNewForms(cards));

    expect(getMinimumDistance(buildRows(items), 'expanded')).toBeGreaterThanOrEqual(6);
  });
});

test('"always" expands exactly the cards with an image', () => {
  assertProperty((cards) => {
    const rows = buildRows(assignNewForms(cards), { expandedMode: 'always' });

    expect(rows.map(({ type }) => type === 'expanded')).toEqual(
      cards.map(({ imageUrl }) => !!imageUrl),
    );
  });
});

test.each<Partial<FeedRowOptions>>([
  { expandedMode: 'never' },
  { expandedMode: 'always', showImages: false },
])('expands nothing with %j', (options) => {
  assertProperty((cards) => {
    expect(
      buildRows(assignNewForms(cards), options).filter(({ type }) => type !== 'compact'),
    ).toEqual([]);
  });
});

test('at least ten cards precede each sponsor', () => {
  assertProperty((cards) => {
    const rows = buildRows(assignNewForms(cards), { sponsors: [buildSponsor()] });

    expect(rows.slice(0, 10).filter(({ type }) => type === 'sponsor')).toEqual([]);
    expect(getMinimumDistance(rows, 'sponsor')).toBeGreaterThan(10);
  });
});

test('rows have unique keys when one sponsor fills several slots', () => {
  assertProperty((cards) => {
    const rows = buildRows(assignNewForms(cards), { sponsors: [buildSponsor()] });

    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  });
});

test('appending a page changes no existing row', () => {
  assertProperty((cards, page) => {
    const options = { sponsors: [buildSponsor()] };
    const shown = assignNewForms(cards);
    const expected = buildRows(shown, options);

    const actual = buildRows(reassignForms([...cards, ...page], shown), options);

    expect(actual.slice(0, expected.length)).toEqual(expected);
  });
});

test('shown cards keep their form below new ones', () => {
  assertProperty((cards, arrivals) => {
    const shown = assignNewForms(cards);

    expect(reassignForms([...arrivals, ...cards], shown).slice(arrivals.length)).toEqual(shown);
  });
});
