import { parseDeepLink } from '@/domain/deepLink';

test.each(['app://article/Ab3_-x', 'app://article/Ab3_-x/', 'app://article/Ab3_-x?source=widget'])(
  'reads the article id from %s',
  (url) => {
    expect(parseDeepLink(url)).toEqual({ kind: 'article', articleId: 'Ab3_-x' });
  },
);

test.each([
  'app://feed',
  'app://article/',
  'app://article/a/b',
  'app://article/%E0%A4%A',
  `app://article/${'a'.repeat(65)}`,
  'https://example.com/article/abc',
])('opens My feed for %s', (url) => {
  expect(parseDeepLink(url)).toEqual({ kind: 'feed' });
});
