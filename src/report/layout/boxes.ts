import { markup, type Markup } from './markup';

// WebKit has no page counters or running headers, and a phone prints before a script could measure
// the document. The report therefore calculates every height and page break itself.

export interface Box {
  height: number;
  content: Markup;
}

/** Content that can be laid out at any `width`. */
export type Layout = (width: number) => Box;

export interface Column {
  layout: Layout;
  /** Columns without a width share the remaining width equally. */
  width?: number;
}

interface RowOptions {
  gap?: number;
  isCentered?: boolean;
}

interface FrameOptions {
  /** The class must not change the size of the frame. */
  className?: string;
  paddingX?: number;
  paddingY: number;
}

const DEFAULT_COLUMN_GAP = 12;

export function sumHeights(boxes: readonly { height: number }[], gap = 0): number {
  return boxes.reduce((sum, box, index) => sum + box.height + (index > 0 ? gap : 0), 0);
}

export function createGraphic(content: Markup | null, height: number): Layout {
  return () => ({ height, content: markup`<div style="height:${height}px">${content}</div>` });
}

export function createSpacer(height: number): Layout {
  return createGraphic(null, height);
}

export function createDivider(weight: 'light' | 'dark' = 'light'): Layout {
  return createGraphic(markup`<div class="divider ${weight}"></div>`, 1);
}

export function stackBoxes(boxes: readonly Box[], gap = 0): Box {
  const items = boxes.map(
    (box, index) => markup`<div style="margin-top:${index > 0 ? gap : 0}px">${box.content}</div>`,
  );
  return { height: sumHeights(boxes, gap), content: markup`${items}` };
}

/** Omits null. */
export function createStack(layouts: readonly (Layout | null)[], gap = 0): Layout {
  return width =>
    stackBoxes(
      layouts.flatMap(layout => layout?.(width) ?? []),
      gap,
    );
}

export function createRow(
  columns: readonly Column[],
  { gap = DEFAULT_COLUMN_GAP, isCentered = false }: RowOptions = {},
): Layout {
  return rowWidth => {
    const usedWidth = columns.reduce((sum, { width = 0 }) => sum + width + gap, -gap);
    const flexibleCount = columns.filter(({ width }) => width === undefined).length;
    const flexibleWidth = Math.floor((rowWidth - usedWidth) / flexibleCount);
    const cells = columns.map(({ layout, width = flexibleWidth }) => ({ width, ...layout(width) }));
    const items = cells.map(
      ({ width, content }, index) =>
        markup`<div style="width:${width}px;margin-left:${index > 0 ? gap : 0}px">${content}</div>`,
    );
    return {
      height: Math.max(...cells.map(cell => cell.height)),
      content: markup`<div class="${isCentered ? 'row centered' : 'row'}">${items}</div>`,
    };
  };
}

export function createFrame(
  layout: Layout,
  { className = '', paddingX = 0, paddingY }: FrameOptions,
): Layout {
  return width => {
    const { height, content } = layout(width - 2 * paddingX);
    return {
      height: height + 2 * paddingY,
      content: markup`<div class="${className}" style="padding:${paddingY}px ${paddingX}px">${content}</div>`,
    };
  };
}
