import { useLingui } from '@lingui/react/macro';
import { clsx } from 'clsx';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TableBlock } from '@/domain/body/blocks';
import { measureColumns } from '@/domain/body/tableColumns';
import { useTheme } from '@/theme/ThemeContext';

import { SelectableText } from './SelectableText';
import { useTypography } from './useTypography';

/** The width of a wide Cyrillic letter, in multiples of the font size. */
const CHARACTER_WIDTH = 0.64;
const CELL_PADDING = 10;

/** Fills the column, and scrolls sideways if its columns need more room. */
export function BodyTable({ table }: { table: TableBlock }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const { fontSize } = useTypography('tableCell');
  const characterWidth = fontSize * useWindowDimensions().fontScale * CHARACTER_WIDTH;
  const columns = useMemo(() => measureColumns(table), [table]);
  const columnStyles = columns.map(({ minLength, textLength }) => ({
    width: Math.ceil((minLength + 0.5) * characterWidth) + 2 * CELL_PADDING,
    flexGrow: textLength,
    paddingHorizontal: CELL_PADDING,
  }));
  const tableWidth = columnStyles.reduce((sum, { width }) => sum + width, 0);
  const isTextClipped = tableWidth - CELL_PADDING > frameWidth;

  return (
    <View
      className="my-1 gap-1.5"
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <View className="overflow-hidden rounded-control border border-border bg-surface">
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
      {isTextClipped && (
        <View className="flex-row items-center justify-end gap-1">
          <Text
            size="caption"
            tone="secondary"
            className="shrink"
          >{t`Swipe to see the whole table`}</Text>
          <Icon name="arrow-right" size={14} color={colors.textSecondary} />
        </View>
      )}
    </View>
  );
}
