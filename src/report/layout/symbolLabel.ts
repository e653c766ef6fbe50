import { createGraphic, createRow, type Column } from './boxes';
import { markup, type Markup } from './markup';
import { createCaption } from './text';
import { measureText } from './wrapText';

const SYMBOL_SIZE = 16;
const SYMBOL_GAP = 5;

/** One entry of a key. `shapes` are SVG elements inside `symbolWidth` × 16. */
export function createSymbolLabel(
  shapes: Markup,
  label: string,
  symbolWidth = SYMBOL_SIZE,
): Required<Column> {
  const symbol = markup`<svg width="${symbolWidth}" height="${SYMBOL_SIZE}">${shapes}</svg>`;
  const columns = [
    { width: symbolWidth, layout: createGraphic(symbol, SYMBOL_SIZE) },
    { layout: createCaption(label) },
  ];
  return {
    width: symbolWidth + SYMBOL_GAP + Math.floor(measureText(label, 'caption')) + 1,
    layout: createRow(columns, { gap: SYMBOL_GAP, isCentered: true }),
  };
}
