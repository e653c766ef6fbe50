import REPORT_FONTS from '../../../assets/fonts/reportFonts.json';
import { PRINT_TEXT_STYLES, type PrintTextVariant } from './textStyles';

// Upper estimates for the characters that a system font draws.
const FALLBACK_LETTER_WIDTH_EM = 1.1;
const FALLBACK_SYMBOL_WIDTH_EM = 1.4;

function estimateWidthEm(character: string): number {
  return /\p{L}/u.test(character) ? FALLBACK_LETTER_WIDTH_EM : FALLBACK_SYMBOL_WIDTH_EM;
}

export function measureText(text: string, variant: PrintTextVariant): number {
  const { fontWeight, fontSize } = PRINT_TEXT_STYLES[variant];
  const widthsEm: Record<string, number | undefined> = REPORT_FONTS[fontWeight].widthsEm;
  let widthEm = 0;
  for (const character of text) {
    widthEm += widthsEm[character] ?? estimateWidthEm(character);
  }
  return widthEm * fontSize;
}

/**
 * Breaks at spaces, and between characters inside a word that is wider than `maxWidth`. Tabs and
 * line breaks count as spaces. Returns at least one line.
 */
export function wrapText(text: string, variant: PrintTextVariant, maxWidth: number): string[] {
  const words = text.replace(/[\t-\r\u2028\u2029]/g, ' ').match(/[^ ]+ */g) ?? [];
  const segments = words.flatMap(word =>
    measureText(word.trimEnd(), variant) > maxWidth ? Array.from(word) : word,
  );
  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    if (lineWidth > 0 && lineWidth + measureText(segment.trimEnd(), variant) > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += measureText(segment, variant);
  }
  return lines.map(line => line.trimEnd());
}
