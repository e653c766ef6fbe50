import type { Point } from '../../domain/geometry/types';
import { LIGHT_COLORS, type ColorName } from '../../theme/tokens';
import { markup, type Markup } from '../layout/markup';

const LABEL_FONT_SIZE = 9;

/** From the middle of a digit to its baseline. */
const BASELINE_OFFSET = 3.2;

interface LabelOptions {
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
  isStrong?: boolean;
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** `point` is at half the height of the text. */
export function renderLabel(
  text: string,
  { x, y }: Point,
  { color = 'muted', anchor = 'middle', isStrong = false }: LabelOptions = {},
): Markup {
  return markup`<text x="${x.toFixed(1)}" y="${(y + BASELINE_OFFSET).toFixed(1)}" font-size="${LABEL_FONT_SIZE}"
    font-weight="${isStrong ? 600 : 400}" text-anchor="${anchor}" fill="${LIGHT_COLORS[color]}">${text}</text>`;
}
