import { normalizeTag, TagDictionary } from '@/domain/tags';

import vectors from '../../../server/api/tag-normalization.json';
import { buildSources } from '../../fakes/builders';

const dictionary = new TagDictionary(buildSources().tags);

test.each(vectors)('normalization $name', ({ input, expected }) => {
  expect(normalizeTag(input)).toBe(expected);
});

test.each([
  ['ЕКОНОМІКА', 'economy'],
  [' экономика ', 'economy'],
  ['Здоровʼя', 'health'],
  ['Новини Києва', 'kyiv'],
  ['Метро, Харків', 'метро харків'],
])('resolves "%s" to "%s"', (text, expected) => {
  expect(dictionary.resolveTag(text)).toBe(expected);
});

test('returns one tag for a key and its aliases', () => {
  expect(dictionary.resolveTags(['kyiv', 'київ', 'метро', 'новини києва'])).toEqual([
    'kyiv',
    'метро',
  ]);
});

test.each([
  ['Е', ['economy', 'energy']],
  ['эн', ['energy']],
  ["здоров'", ['health']],
  ['києва', ['kyiv']],
  ['номіка', []],
  [' ', []],
])('suggests for "%s" the tags %j', (text, expected) => {
  expect(dictionary.suggestTags(text, 'uk')).toEqual(expected);
});

test('does not suggest a tag that is already chosen', () => {
  expect(dictionary.suggestTags('е', 'uk', ['economy'])).toEqual(['energy']);
});

test('ranks a label in the interface language before a label in another language', () => {
  const mixedDictionary = new TagDictionary([
    { key: 'europe', labels: { uk: 'Європа', en: 'Europe', ru: 'Европа' }, aliases: [] },
    { key: 'energy', labels: { uk: 'Енергетика', en: 'Energy', ru: 'Энергетика' }, aliases: [] },
  ]);

  expect(mixedDictionary.suggestTags('е', 'uk')).toEqual(['energy', 'europe']);
});
