import type { ArticleCard } from '../article';
import { getListMarker, joinSpans, type Block, type ListBlock } from './blocks';

// A usual silent reading speed for Ukrainian and Russian, whose words are longer than English ones.
const WORDS_PER_MINUTE = 180;

function formatList(list: ListBlock): string {
  return list.items
    .map((blocks, index) => {
      const indentedText = formatBlocks(blocks, '\n').replaceAll('\n', '\n  ');
      return `${getListMarker(list, index)} ${indentedText}`;
    })
    .join('\n');
}

function formatBlock(block: Block): string {
  switch (block.kind) {
    case 'paragraphs':
      return block.paragraphs.map(joinSpans).join('\n\n');
    case 'heading':
      return joinSpans(block.spans);
    case 'quote':
      return formatBlocks(block.blocks, '\n\n');
    case 'list':
      return formatList(block);
    case 'table':
      return block.rows
        .map((row) => row.map(({ spans }) => joinSpans(spans)).join('\t'))
        .join('\n');
    case 'figure':
      // A caption means nothing without its image.
      return '';
  }
}

function formatBlocks(blocks: readonly Block[], separator: string): string {
  return blocks
    .map(formatBlock)
    .filter((text) => text !== '')
    .join(separator);
}

/** The title, the text and the link. The summary replaces a body that has no text. */
export function formatClipboardText(card: ArticleCard, blocks: readonly Block[]): string {
  const text = formatBlocks(blocks, '\n\n') || card.summary;
  return [card.title, text, card.link].filter((part) => part !== '').join('\n\n');
}

/** Returns at least 1. */
export function estimateReadingMinutes(blocks: readonly Block[]): number {
  const wordCount = formatBlocks(blocks, ' ').split(/\s+/).length;
  return Math.max(Math.round(wordCount / WORDS_PER_MINUTE), 1);
}
