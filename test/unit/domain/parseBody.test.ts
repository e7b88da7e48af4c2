import { joinSpans, type Block, type Span } from '@/domain/body/blocks';
import { parseBody } from '@/domain/body/parseBody';

function buildSpan(text: string, overrides: Partial<Span> = {}): Span {
  return { text, isBold: false, isItalic: false, href: null, ...overrides };
}

function buildParagraphs(...texts: string[]): Block {
  return { kind: 'paragraphs', paragraphs: texts.map((text) => [buildSpan(text)]) };
}

function parseParagraph(innerHtml: string): Span[] {
  const [block] = parseBody(`<p>${innerHtml}</p>`);
  return block?.kind === 'paragraphs' ? block.paragraphs.flat() : [];
}

describe('blocks', () => {
  test('merges consecutive paragraphs into one block', () => {
    expect(parseBody('<p>One</p>\n<p>Two</p>')).toEqual([buildParagraphs('One', 'Two')]);
  });

  test('starts a new block of paragraphs after another block', () => {
    const blocks = parseBody('<p>One</p><h2>Heading</h2><p>Two</p>');

    expect(blocks.map(({ kind }) => kind)).toEqual(['paragraphs', 'heading', 'paragraphs']);
  });

  test.each([2, 3])('reads a heading of level %i', (level) => {
    expect(parseBody(`<h${level}>Heading</h${level}>`)).toEqual([
      { kind: 'heading', level, spans: [buildSpan('Heading')] },
    ]);
  });

  test('reads a quote with paragraphs and a list', () => {
    expect(parseBody('<blockquote><p>One</p><p>Two</p><ul><li>Item</ul></blockquote>')).toEqual([
      {
        kind: 'quote',
        blocks: [
          buildParagraphs('One', 'Two'),
          { kind: 'list', isOrdered: false, items: [[buildParagraphs('Item')]] },
        ],
      },
    ]);
  });

  test('keeps a nested list inside its item', () => {
    const nestedList = { kind: 'list', isOrdered: false, items: [[buildParagraphs('Inner')]] };

    expect(parseBody('<ol><li>Outer<ul><li>Inner</li></ul></li><li>Last</li></ol>')).toEqual([
      {
        kind: 'list',
        isOrdered: true,
        items: [[buildParagraphs('Outer'), nestedList], [buildParagraphs('Last')]],
      },
    ]);
  });

  test('reads a figure with its caption', () => {
    const html =
      '<figure><img src="https://api.test/1?a=1&amp;b=2" alt="A bridge"><figcaption>At dawn</figcaption></figure>';

    expect(parseBody(html)).toEqual([
      {
        kind: 'figure',
        imageUrl: 'https://api.test/1?a=1&b=2',
        altText: 'A bridge',
        caption: [buildSpan('At dawn')],
      },
    ]);
  });

  test('reads an image outside a figure as a figure', () => {
    expect(parseBody('<img src="https://api.test/1">')).toEqual([
      { kind: 'figure', imageUrl: 'https://api.test/1', altText: '', caption: [] },
    ]);
  });

  test('drops an image whose URL is not http(s)', () => {
    expect(parseBody('<figure><img src="file:///photo.jpg"></figure>')).toEqual([]);
  });

  test('reads header, data and empty cells of a table', () => {
    expect(parseBody('<table><tr><th>Name</th></tr><tr><td></td></tr></table>')).toEqual([
      {
        kind: 'table',
        rows: [[{ isHeader: true, spans: [buildSpan('Name')] }], [{ isHeader: false, spans: [] }]],
      },
    ]);
  });

  test('keeps the text of an unknown element', () => {
    expect(parseBody('<aside>Note</aside>')).toEqual([buildParagraphs('Note')]);
  });

  test('closes elements that are left open', () => {
    expect(parseBody('<p>One<p>Two')).toEqual([buildParagraphs('One', 'Two')]);
  });

  test.each([
    '',
    '<p> <br>&nbsp;</p>',
    '<h2></h2>',
    '<blockquote><p></p></blockquote>',
    '<ul><li> </li></ul>',
    '<table></table>',
    '<!-- comment -->',
    '<script>run()</script>',
  ])('returns no block for %j', (html) => {
    expect(parseBody(html)).toEqual([]);
  });
});

describe('spans', () => {
  test('combines nested formats', () => {
    const href = 'https://outlet.test/';

    expect(parseParagraph(`a<strong>b<em>c<a href="${href}">d</a></em></strong>`)).toEqual([
      buildSpan('a'),
      buildSpan('b', { isBold: true }),
      buildSpan('c', { isBold: true, isItalic: true }),
      buildSpan('d', { isBold: true, isItalic: true, href }),
    ]);
  });

  test('merges adjacent text of the same format', () => {
    expect(parseParagraph('<em>a</em><em>b</em>')).toEqual([buildSpan('ab', { isItalic: true })]);
  });

  test.each(['javascript:void(0)', 'tel:+380000000000', 'app://article/1', '/relative', ''])(
    'keeps a link to %j as plain text',
    (href) => {
      expect(parseParagraph(`<a href="${href}">Text</a>`)).toEqual([buildSpan('Text')]);
    },
  );

  test.each([
    ['named entities', '&laquo;A&raquo; &amp; B', '«A» & B'],
    ['numeric entities', 'Прем&#39;єр &#x1F1FA;', "Прем'єр \u{1F1FA}"],
    ['escaped markup', '&lt;b&gt; &amp;lt;', '<b> &lt;'],
    ['runs of white space', 'a \n\t b\nc', 'a b c'],
    ['white space at both ends', ' <em> a </em> ', 'a'],
    ['a space on both sides of a tag', 'a <strong> b</strong>', 'a b'],
    ['a space between two tags', '<em>a</em> <strong>b</strong>', 'a b'],
    ['no-break spaces', '10&nbsp;&nbsp;000', '10\u00A0\u00A0000'],
    ['line breaks', 'a<br> b<br><br>c', 'a\nb\n\nc'],
    ['line breaks at both ends', '<br>a<br>', 'a'],
  ])('handles %s', (_, html, expectedText) => {
    expect(joinSpans(parseParagraph(html))).toBe(expectedText);
  });
});
