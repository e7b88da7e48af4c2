import { parseBody } from '@/domain/body/parseBody';
import { estimateReadingMinutes, formatClipboardText } from '@/domain/body/plainText';

import { buildArticle } from '../../fakes/builders';

const LINK = 'https://outlet.test/1';
const CARD = buildArticle({ title: 'Title', summary: 'Summary', link: LINK });

describe('formatClipboardText', () => {
  test.each([
    ['paragraphs', '<p>One <em>two</em></p><p>Three</p>', 'One two\n\nThree'],
    ['a heading', '<h2>Heading</h2><p>Text</p>', 'Heading\n\nText'],
    ['a quote', '<blockquote><p>One</p><p>Two</p></blockquote>', 'One\n\nTwo'],
    ['nested lists', '<ol><li>A<ul><li>B</li></ul></li><li>C</li></ol>', '1. A\n  • B\n2. C'],
    ['a table', '<table><tr><th>A<th>B<tr><td>1<td>2</table>', 'A\tB\n1\t2'],
  ])('puts %s between the title and the link', (_, html, expectedText) => {
    expect(formatClipboardText(CARD, parseBody(html))).toBe(`Title\n\n${expectedText}\n\n${LINK}`);
  });

  test('omits captions', () => {
    const blocks = parseBody(
      '<figure><img src="https://api.test/1"><figcaption>Photo</figcaption></figure><p>Text</p>',
    );

    expect(formatClipboardText(CARD, blocks)).toBe(`Title\n\nText\n\n${LINK}`);
  });

  test('uses the summary without a body', () => {
    expect(formatClipboardText(CARD, [])).toBe(`Title\n\nSummary\n\n${LINK}`);
  });

  test('leaves no gap without a body and a summary', () => {
    expect(formatClipboardText({ ...CARD, summary: '' }, [])).toBe(`Title\n\n${LINK}`);
  });
});

describe('estimateReadingMinutes', () => {
  test.each([
    [5, 1],
    [540, 3],
    [1800, 10],
  ])('rates %i words as %i min', (wordCount, expectedMinutes) => {
    const blocks = parseBody(`<p>${'слово '.repeat(wordCount)}</p>`);

    expect(estimateReadingMinutes(blocks)).toBe(expectedMinutes);
  });
});
