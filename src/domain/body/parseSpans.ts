import { ElementType, type parseDocument } from 'htmlparser2';

import { isWebUrl } from '../webUrl';
import { PLAIN_FORMAT, type Span, type SpanFormat } from './blocks';

export type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
export type HtmlElement = Extract<HtmlNode, { attribs: object }>;

// HTML's white space excludes U+00A0. A single space is not matched, so most text is not copied.
const COLLAPSIBLE_WHITE_SPACE = /[ \t\n\r\f]{2,}|[\t\n\r\f]/g;

/** False for `script` and `style`, whose content is not text. */
export function isElement(node: HtmlNode): node is HtmlElement {
  return node.type === ElementType.Tag;
}

function applyFormat({ name, attribs }: HtmlElement, format: SpanFormat): SpanFormat {
  if (name === 'strong') return { ...format, isBold: true };
  if (name === 'em') return { ...format, isItalic: true };
  if (name === 'a' && attribs.href && isWebUrl(attribs.href)) {
    return { ...format, href: attribs.href };
  }
  return format;
}

function hasFormat(span: Span, { isBold, isItalic, href }: SpanFormat): boolean {
  return span.isBold === isBold && span.isItalic === isItalic && span.href === href;
}

/** Drops a space at the start of a line or after another space, as a browser does. */
function appendText(spans: Span[], text: string, format: SpanFormat): void {
  const last = spans.at(-1);
  const followsWhiteSpace = !last || last.text.endsWith(' ') || last.text.endsWith('\n');
  const visibleText = followsWhiteSpace && text.startsWith(' ') ? text.slice(1) : text;
  if (visibleText === '') return;
  if (last && hasFormat(last, format)) {
    last.text += visibleText;
  } else {
    spans.push({ ...format, text: visibleText });
  }
}

function trimEnd(spans: Span[]): void {
  for (let last = spans.at(-1); last; last = spans.at(-1)) {
    last.text = last.text.trimEnd();
    if (last.text !== '') return;
    spans.pop();
  }
}

function appendNodes(spans: Span[], nodes: readonly HtmlNode[], format: SpanFormat): void {
  for (const node of nodes) {
    if (node.type === ElementType.Text) {
      appendText(spans, node.data.replace(COLLAPSIBLE_WHITE_SPACE, ' '), format);
    } else if (isElement(node) && node.name !== 'br') {
      appendNodes(spans, node.children, applyFormat(node, format));
    } else if (isElement(node) && spans.length > 0) {
      appendText(spans, '\n', format);
    }
  }
}

/** Flattens inline content. The result is empty if `nodes` hold white space only. */
export function parseSpans(nodes: readonly HtmlNode[]): Span[] {
  const spans: Span[] = [];
  appendNodes(spans, nodes, PLAIN_FORMAT);
  trimEnd(spans);
  return spans;
}
