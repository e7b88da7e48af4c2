import { DomUtils, parseDocument } from 'htmlparser2';

import { isWebUrl } from '../webUrl';
import type { Block, Span } from './blocks';
import { isElement, parseSpans, type HtmlElement, type HtmlNode } from './parseSpans';

const INLINE_ELEMENT_NAMES = new Set(['a', 'strong', 'em', 'br']);

function listChildElements(parent: HtmlElement): HtmlElement[] {
  return parent.children.filter(isElement);
}

function findElements(name: string, root: HtmlElement): HtmlElement[] {
  return DomUtils.getElementsByTagName(name, root);
}

function createParagraph(spans: Span[]): Block[] {
  return spans.length > 0 ? [{ kind: 'paragraphs', paragraphs: [spans] }] : [];
}

function parseHeading(heading: HtmlElement): Block[] {
  const spans = parseSpans(heading.children);
  const level = heading.name === 'h2' ? 2 : 3;
  return spans.length > 0 ? [{ kind: 'heading', level, spans }] : [];
}

function parseQuote(quote: HtmlElement): Block[] {
  const blocks = parseBlocks(quote.children);
  return blocks.length > 0 ? [{ kind: 'quote', blocks }] : [];
}

function parseList(list: HtmlElement): Block[] {
  const items = listChildElements(list)
    .map((item) => parseBlocks(item.children))
    .filter((blocks) => blocks.length > 0);
  return items.length > 0 ? [{ kind: 'list', isOrdered: list.name === 'ol', items }] : [];
}

function parseFigure(figure: HtmlElement): Block[] {
  const { src = '', alt = '' } = findElements('img', figure)[0]?.attribs ?? {};
  const caption = parseSpans(findElements('figcaption', figure));
  return isWebUrl(src) ? [{ kind: 'figure', imageUrl: src, altText: alt, caption }] : [];
}

function parseTable(table: HtmlElement): Block[] {
  const rows = findElements('tr', table).map((row) =>
    listChildElements(row).map((cell) => ({
      isHeader: cell.name === 'th',
      spans: parseSpans(cell.children),
    })),
  );
  return rows.length > 0 ? [{ kind: 'table', rows }] : [];
}

function parseElement(element: HtmlElement): Block[] {
  switch (element.name) {
    case 'h2':
    case 'h3':
      return parseHeading(element);
    case 'blockquote':
      return parseQuote(element);
    case 'ul':
    case 'ol':
      return parseList(element);
    case 'figure':
    case 'img':
      return parseFigure(element);
    case 'table':
      return parseTable(element);
    default:
      // A `p`, or an element that a later server version adds: its text is kept.
      return parseBlocks(element.children);
  }
}

function appendBlocks(blocks: Block[], addedBlocks: readonly Block[]): void {
  for (const block of addedBlocks) {
    const last = blocks.at(-1);
    if (block.kind === 'paragraphs' && last?.kind === 'paragraphs') {
      last.paragraphs.push(...block.paragraphs);
    } else {
      blocks.push(block);
    }
  }
}

/** Inline nodes between two block elements form a paragraph. */
function parseBlocks(nodes: readonly HtmlNode[]): Block[] {
  const blocks: Block[] = [];
  let inlineNodes: HtmlNode[] = [];
  for (const node of nodes) {
    if (isElement(node) && !INLINE_ELEMENT_NAMES.has(node.name)) {
      appendBlocks(blocks, createParagraph(parseSpans(inlineNodes)));
      appendBlocks(blocks, parseElement(node));
      inlineNodes = [];
    } else {
      inlineNodes.push(node);
    }
  }
  appendBlocks(blocks, createParagraph(parseSpans(inlineNodes)));
  return blocks;
}

/** Converts the server's sanitized `bodyHtml` to blocks. Blocks without content are omitted. */
export function parseBody(html: string): Block[] {
  return parseBlocks(parseDocument(html).children);
}
