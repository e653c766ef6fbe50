import { LIGHT_COLORS, type ColorName, type Tone } from '../../theme/tokens';
import type { Figure } from '../figures/types';
import { createFrame, createStack, type Column, type Layout } from './boxes';
import { markup } from './markup';
import { PRINT_TEXT_STYLES, type PrintTextVariant } from './textStyles';
import { measureText, wrapText } from './wrapText';

const CHIP_PADDING_X = 10;

export interface TextOptions {
  variant?: PrintTextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** The web view does not wrap the lines again, so the height is exact with any font. */
export function createText(
  text: string,
  { variant = 'body', color = 'text', align = 'left' }: TextOptions = {},
): Layout {
  return width => {
    const lines = wrapText(text, variant, width);
    const style = `color:${LIGHT_COLORS[color]};text-align:${align}`;
    return {
      height: lines.length * PRINT_TEXT_STYLES[variant].lineHeight,
      content: markup`<p class="${variant}" style="${style}">${lines.join('\n')}</p>`,
    };
  };
}

export function createCaption(text: string, align?: TextOptions['align']): Layout {
  return createText(text, { variant: 'caption', color: 'muted', align });
}

/** A value below its label. */
export function createField({ label, value }: Figure, variant?: PrintTextVariant): Layout {
  return createStack([createCaption(label), createText(value, { variant })]);
}

export function createChip(label: string, tone: Tone): Required<Column> {
  const text = createText(label, { variant: 'label', color: tone, align: 'center' });
  return {
    width: Math.ceil(measureText(label, 'label')) + 2 * CHIP_PADDING_X,
    layout: createFrame(text, { className: `rounded ${tone}`, paddingY: 3 }),
  };
}
