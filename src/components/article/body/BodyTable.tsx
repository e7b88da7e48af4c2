import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { TableBlock } from '@/domain/body/blocks';
import { measureColumns } from '@/domain/body/tableColumns';

import { SelectableText } from './SelectableText';
import { useTypography } from './useTypography';

/** The width of a wide Cyrillic letter, in multiples of the font size. */
const CHARACTER_WIDTH = 0.64;
const CELL_PADDING = 12;

/** Fills the column, and scrolls sideways if its columns need more room. */
export function BodyTable({ table }: { table: TableBlock }): ReactElement {
  const { fontSize } = useTypography('tableCell');
  const characterWidth = fontSize * useWindowDimensions().fontScale * CHARACTER_WIDTH;
  const columns = useMemo(() => measureColumns(table), [table]);
  const columnStyles = columns.map(({ minLength, textLength }) => ({
    width: Math.ceil((minLength + 0.5) * characterWidth) + 2 * CELL_PADDING,
    flexGrow: textLength,
    paddingHorizontal: CELL_PADDING,
  }));

  return (
    <View className="my-1 overflow-hidden rounded-control border border-border bg-surface">
      <ScrollView horizontal persistentScrollbar contentContainerStyle={{ flexGrow: 1 }}>
        <View role="table" className="grow">
          {table.rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              className={clsx('flex-row border-border', rowIndex > 0 && 'border-t')}
            >
              {cells.map(({ isHeader, spans }, columnIndex) => (
                <View
                  key={columnIndex}
                  role={isHeader ? 'columnheader' : 'cell'}
                  className={clsx('py-2.5', isHeader && 'bg-surface-muted')}
                  style={columnStyles[columnIndex]}
                >
                  <SelectableText
                    paragraphs={[spans]}
                    variant={isHeader ? 'tableHeader' : 'tableCell'}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
