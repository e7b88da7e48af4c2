import { memo, type ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { getListMarker, type Block, type ListBlock } from '@/domain/body/blocks';
import { useTheme } from '@/theme/ThemeContext';

import { BodyFigure } from './BodyFigure';
import { BodyTable } from './BodyTable';
import { SelectableText } from './SelectableText';
import { useBlockGap, useTypography } from './useTypography';

/** In multiples of the font size. */
const MARKER_CHARACTER_WIDTH = 0.62;
const MARKER_GAP = 0.45;

function BodyList({ list }: { list: ListBlock }): ReactElement {
  const { colors } = useTheme();
  const { font, fontSize, lineHeight } = useTypography('body');
  const itemGap = useBlockGap() / 2;
  const scaledFontSize = fontSize * useWindowDimensions().fontScale;
  const markerLength = getListMarker(list, list.items.length - 1).length;
  const markerStyle = {
    ...font.bold,
    fontSize,
    lineHeight,
    color: colors.accent,
    minWidth: scaledFontSize * (markerLength * MARKER_CHARACTER_WIDTH + MARKER_GAP),
  };

  return (
    <View role="list" style={{ gap: itemGap }}>
      {list.items.map((blocks, itemIndex) => (
        <View key={itemIndex} role="listitem" className="flex-row">
          <Text style={markerStyle}>{getListMarker(list, itemIndex)}</Text>
          <View className="flex-1" style={{ gap: itemGap }}>
            {blocks.map((block, index) => (
              <BodyBlock key={index} block={block} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

function BodyBlock({ block }: { block: Block }): ReactElement {
  switch (block.kind) {
    case 'paragraphs':
      return <SelectableText paragraphs={block.paragraphs} />;
    case 'heading':
      return (
        <View className={block.level === 2 ? '-mb-1 mt-3' : '-mb-1.5 mt-1.5'}>
          <SelectableText paragraphs={[block.spans]} variant={`heading${block.level}`} />
        </View>
      );
    case 'quote':
      return (
        <View className="my-1 border-l-[3px] border-accent pl-3.5">
          <BodyBlocks blocks={block.blocks} />
        </View>
      );
    case 'list':
      return <BodyList list={block} />;
    case 'figure':
      return <BodyFigure figure={block} />;
    case 'table':
      return <BodyTable table={block} />;
  }
}

export const BodyBlocks = memo(function BodyBlocks({ blocks }: { blocks: readonly Block[] }) {
  return (
    <View style={{ gap: useBlockGap() }}>
      {blocks.map((block, index) => (
        <BodyBlock key={index} block={block} />
      ))}
    </View>
  );
});
