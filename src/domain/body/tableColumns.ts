import { joinSpans, type TableBlock } from './blocks';

const MAX_UNWRAPPED_LENGTH = 12;
const MAX_COLUMN_LENGTH = 30;

/** Both lengths are in characters. */
export interface ColumnSize {
  /** The narrowest readable width. A table scrolls if the sum of these does not fit. */
  minLength: number;
  /** The length of the longest cell, by which columns share any spare width. */
  textLength: number;
}

function measureColumn(texts: readonly string[]): ColumnSize {
  const textLength = Math.max(1, ...texts.map((text) => text.length));
  const wordLengths = texts.flatMap((text) => text.split(/[ \n]/)).map((word) => word.length);
  // The square root keeps a long cell from becoming either one line or a tall, narrow strip.
  const wrappedLength = Math.max(MAX_UNWRAPPED_LENGTH, Math.ceil(2 * Math.sqrt(textLength)));
  const minLength = Math.max(Math.min(textLength, wrappedLength), ...wordLengths);
  return { minLength: Math.min(minLength, MAX_COLUMN_LENGTH), textLength };
}

/** React Native has no table layout, so column widths are estimated from the text. */
export function measureColumns({ rows }: TableBlock): ColumnSize[] {
  const columnCount = Math.max(...rows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, columnIndex) =>
    measureColumn(rows.map((row) => joinSpans(row[columnIndex]?.spans ?? []))),
  );
}
