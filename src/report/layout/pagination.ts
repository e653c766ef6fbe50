import type { Size } from '../../graphics/map/viewport';
import type { YieldWhenDue } from '../../platform/timeSlicer';
import { stackBoxes, sumHeights, type Box, type Layout } from './boxes';

const BLOCK_GAP = 14;

/** A page break inside a block leaves at least this many rows on each side. */
const MIN_SPLIT_ROW_COUNT = 3;

/** A page can break between rows. Each row must fit a page below the heading and `header`. */
export interface Block {
  /** Repeated after a page break. */
  header?: Layout;
  rows: Layout[];
}

export interface Section {
  title: string;
  blocks: Block[];
}

interface PaginationOptions {
  contentSize: Size;
  createHeading(sectionIndex: number, isContinued: boolean): Layout;
  yieldWhenDue: YieldWhenDue;
}

export function createBlock(layout: Layout): Block {
  return { rows: [layout] };
}

function countRowsBeforeBreak(rows: readonly Box[], maxHeight: number): number {
  let height = 0;
  const overflowIndex = rows.findIndex(row => (height += row.height) > maxHeight);
  if (overflowIndex === -1) {
    return rows.length;
  }
  const rowCount = Math.min(overflowIndex, rows.length - MIN_SPLIT_ROW_COUNT);
  return rowCount < MIN_SPLIT_ROW_COUNT ? 0 : rowCount;
}

/** Returns the content of each page. Every page starts with the heading of its section. */
export async function paginateSections(
  sections: readonly Section[],
  { contentSize: { width, height }, createHeading, yieldWhenDue }: PaginationOptions,
): Promise<Box[]> {
  const pages: Box[][] = [[]];

  function appendRows(
    rows: Box[],
    header: Box[],
    sectionIndex: number,
    isContinued: boolean,
  ): void {
    const page = pages[pages.length - 1];
    const hasHeading = !isContinued || page.length === 0;
    const heading = hasHeading ? [createHeading(sectionIndex, isContinued)(width)] : [];
    const usedHeight = sumHeights([...page, ...heading, stackBoxes(header)], BLOCK_GAP);
    const minRowCount = page.length === 0 ? 1 : 0;
    const rowCount = Math.max(countRowsBeforeBreak(rows, height - usedHeight), minRowCount);
    if (rowCount > 0) {
      page.push(...heading, stackBoxes([...header, ...rows.slice(0, rowCount)]));
    }
    if (rowCount < rows.length) {
      pages.push([]);
      appendRows(rows.slice(rowCount), header, sectionIndex, isContinued || rowCount > 0);
    }
  }

  for (const [sectionIndex, { blocks }] of sections.entries()) {
    for (const [blockIndex, { header, rows }] of blocks.entries()) {
      const rowBoxes: Box[] = [];
      for (const row of rows) {
        rowBoxes.push(row(width));
        await yieldWhenDue();
      }
      appendRows(rowBoxes, header ? [header(width)] : [], sectionIndex, blockIndex > 0);
    }
  }
  return pages.map(page => stackBoxes(page, BLOCK_GAP));
}
