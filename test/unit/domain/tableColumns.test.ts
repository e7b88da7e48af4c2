import type { TableBlock } from '@/domain/body/blocks';
import { measureColumns } from '@/domain/body/tableColumns';

function buildTable(...rows: string[][]): TableBlock {
  return {
    kind: 'table',
    rows: rows.map((texts) =>
      texts.map((text) => ({
        isHeader: false,
        spans: [{ text, isBold: false, isItalic: false, href: null }],
      })),
    ),
  };
}

test('sizes each column by its longest cell', () => {
  const columns = measureColumns(buildTable(['Device', 'W'], ['Heat pump', '90']));

  expect(columns.map(({ minLength }) => minLength)).toEqual([9, 2]);
});

test('wraps a long cell', () => {
  const columns = measureColumns(buildTable(['word '.repeat(20)]));

  expect(columns).toEqual([{ minLength: 20, textLength: 100 }]);
});

test('keeps a long word on one line', () => {
  const [column] = measureColumns(buildTable(['сільськогосподарський рік']));

  expect(column?.minLength).toBe('сільськогосподарський'.length);
});

test('limits the width of a column that holds an unbroken string', () => {
  const [column] = measureColumns(buildTable(['x'.repeat(500)]));

  expect(column?.minLength).toBe(30);
});
