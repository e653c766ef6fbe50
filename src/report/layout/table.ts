import type { Figure, FigureTable } from '../figures/types';
import { createDivider, createFrame, createRow, createStack, type Layout } from './boxes';
import type { Block } from './pagination';
import { createText, type TextOptions } from './text';

const VALUE_COLUMN_WIDTH = 64;

export interface TableColumn extends TextOptions {
  label: string;
  width?: number;
}

type TableCell = string | Layout;

export function createTableRow(layout: Layout, paddingY = 4): Layout {
  return createStack([createFrame(layout, { paddingX: 8, paddingY }), createDivider()]);
}

function createCells(columns: readonly TableColumn[], cells: readonly TableCell[]): Layout {
  return createRow(
    columns.map((column, index) => {
      const cell = cells[index] ?? '';
      return {
        width: column.width,
        layout: typeof cell === 'string' ? createText(cell, column) : cell,
      };
    }),
  );
}

export function createTable(
  columns: readonly TableColumn[],
  rows: readonly TableCell[][],
): Required<Block> {
  const labels = columns.map(({ label, align }) =>
    createText(label, { variant: 'label', color: 'muted', align }),
  );
  return {
    header: createFrame(createCells(columns, labels), {
      className: 'inset',
      paddingX: 8,
      paddingY: 5,
    }),
    rows: rows.map(cells => createTableRow(createCells(columns, cells))),
  };
}

/** The table as one unit, which no page break splits. */
export function joinTable({ header, rows }: Required<Block>): Layout {
  return createStack([header, ...rows]);
}

export function createFigureTable(
  { columnLabels, rows }: FigureTable,
  valueWidth = VALUE_COLUMN_WIDTH,
): Required<Block> {
  const columns = columnLabels.map((label, index): TableColumn =>
    index === 0 ? { label } : { label, align: 'right', width: valueWidth },
  );
  return createTable(columns, rows);
}

export function createFigureList(title: string, figures: readonly Figure[]): Layout {
  return joinTable(
    createTable(
      [{ label: title }, { label: '', variant: 'strong', align: 'right' }],
      figures.map(({ label, value }) => [label, value]),
    ),
  );
}
