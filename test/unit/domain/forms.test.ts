import { feedbackFormSchema } from '@/domain/feedback';
import { createFilterFormSchema } from '@/domain/filters';

import { buildFilterDraft } from '../../fakes/builders';

function createTags(count: number, prefix: string): string[] {
  return Array.from({ length: count }, (_, index) => prefix + index);
}

describe('the filter form', () => {
  const schema = createFilterFormSchema(['Економіка']);

  test.each([
    ['nameRequired', 'name', { name: '  ' }],
    ['nameTooLong', 'name', { name: 'я'.repeat(31) }],
    ['nameTaken', 'name', { name: ' економіка' }],
    ['tagTooLong', 'includeTags', { includeTags: ['я'.repeat(41)] }],
    ['tooManyTags', 'includeTags', { includeTags: createTags(11, 'a') }],
    [
      'tooManyTags',
      'excludeTags',
      { includeTags: createTags(6, 'a'), excludeTags: createTags(5, 'b') },
    ],
    ['tagConflict', 'excludeTags', { includeTags: ['kyiv'], excludeTags: ['kyiv'] }],
  ])('reports %s on %s', (message, field, overrides) => {
    const { error } = schema.safeParse(buildFilterDraft(overrides));

    expect(error?.issues).toMatchObject([{ message, path: [field] }]);
  });

  test('accepts values at every limit', () => {
    const includeTags = [...createTags(9, 'a'), 'я'.repeat(40)];

    expect(schema.safeParse(buildFilterDraft({ name: '🌻'.repeat(30), includeTags })).success).toBe(
      true,
    );
  });
});

describe('the feedback form', () => {
  const draft = { type: 'idea', text: 'A long enough text', sourceUrl: '' };

  test.each([
    ['textTooShort', { text: '  123456789  ' }],
    ['textTooShort', { text: '🌻'.repeat(9) }],
    ['textTooLong', { text: 'я'.repeat(2001) }],
    ['urlInvalid', { sourceUrl: 'not an address' }],
    ['urlInvalid', { sourceUrl: 'ftp://outlet.test' }],
  ])('reports %s (case %#)', (message, overrides) => {
    const { error } = feedbackFormSchema.safeParse({ ...draft, ...overrides });

    expect(error?.issues).toMatchObject([{ message }]);
  });

  test('counts the text in code points', () => {
    expect(feedbackFormSchema.safeParse({ ...draft, text: '🌻'.repeat(2000) }).success).toBe(true);
  });

  test.each(['outlet.test/rss', 'Https://outlet.test/rss '])(
    'normalizes the URL "%s"',
    (sourceUrl) => {
      expect(feedbackFormSchema.parse({ ...draft, sourceUrl }).sourceUrl).toBe(
        'https://outlet.test/rss',
      );
    },
  );
});
