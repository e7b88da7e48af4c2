export interface SpanFormat {
  isBold: boolean;
  isItalic: boolean;
  /** An http(s) URL, or null outside a link. */
  href: string | null;
}

export const PLAIN_FORMAT: SpanFormat = { isBold: false, isItalic: false, href: null };

/** Text in one format. A line break is `\n`. */
export interface Span extends SpanFormat {
  text: string;
}

/** Consecutive paragraphs are one block, because a selection cannot leave its text view. */
export interface ParagraphsBlock {
  kind: 'paragraphs';
  paragraphs: Span[][];
}

export interface HeadingBlock {
  kind: 'heading';
  level: 2 | 3;
  spans: Span[];
}

export interface QuoteBlock {
  kind: 'quote';
  blocks: Block[];
}

export interface ListBlock {
  kind: 'list';
  isOrdered: boolean;
  items: Block[][];
}

export interface FigureBlock {
  kind: 'figure';
  imageUrl: string;
  altText: string;
  caption: Span[];
}

export interface TableCell {
  isHeader: boolean;
  spans: Span[];
}

export interface TableBlock {
  kind: 'table';
  rows: TableCell[][];
}

export type Block =
  ParagraphsBlock | HeadingBlock | QuoteBlock | ListBlock | FigureBlock | TableBlock;

export function joinSpans(spans: readonly Span[]): string {
  return spans.map(({ text }) => text).join('');
}

export function getListMarker({ isOrdered }: ListBlock, itemIndex: number): string {
  return isOrdered ? `${itemIndex + 1}.` : '•';
}
