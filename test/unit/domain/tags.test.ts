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
  expect(dictionary.suggestTags(text)).toEqual(expected);
});

test('does not suggest a tag that is already chosen', () => {
  expect(dictionary.suggestTags('е', ['economy'])).toEqual(['energy']);
});
