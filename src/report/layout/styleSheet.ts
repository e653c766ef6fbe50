import REPORT_FONTS from '../../../assets/fonts/reportFonts.json';
import { LIGHT_COLORS, type Tone } from '../../theme/tokens';
import { PRINT_TEXT_STYLES, type FontWeight } from './textStyles';

/** Just inside A4: the exact size is fractional, and rounding it up adds a blank page. */
export const PAGE_SIZE = { width: 793, height: 1120 };
export const PAGE_MARGIN = { x: 52, y: 36 };
export const CONTENT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN.x;

/** The space around each page on screen. */
export const PREVIEW_GUTTER = 20;

const FONT_FAMILY = 'Report Poppins';
const CSS_FONT_WEIGHTS: Record<FontWeight, number> = { regular: 400, semiBold: 600 };
const TONES: Tone[] = ['neutral', 'success', 'warning', 'error', 'info'];

/** With `swap`, a web view that prints before decoding the font uses a narrower system font. */
function createFontRule(fontWeight: FontWeight): string {
  return `@font-face {
    font-family: '${FONT_FAMILY}'; font-weight: ${CSS_FONT_WEIGHTS[fontWeight]}; font-display: swap;
    src: url(data:font/woff2;base64,${REPORT_FONTS[fontWeight].woff2Base64}) format('woff2');
  }`;
}

const TEXT_RULES = Object.entries(PRINT_TEXT_STYLES).map(
  ([variant, { fontWeight, fontSize, lineHeight }]) =>
    `.${variant} { font-weight: ${CSS_FONT_WEIGHTS[fontWeight]}; font-size: ${fontSize}px; line-height: ${lineHeight}px }`,
);

const TONE_RULES = TONES.map(tone => `.${tone} { background: ${LIGHT_COLORS[`${tone}Tint`]} }`);

export const STYLE_SHEET = `
${createFontRule('regular')}
${createFontRule('semiBold')}
@page { size: A4; margin: 0 }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%;
  font-family: '${FONT_FAMILY}', Helvetica, Arial, sans-serif;
  font-kerning: none; font-variant-ligatures: none; text-rendering: geometricPrecision;
}
body, p { margin: 0 }
p { white-space: pre }
svg { display: block }
.page {
  position: relative; box-sizing: border-box; overflow: hidden; background: ${LIGHT_COLORS.card};
  width: ${PAGE_SIZE.width}px; height: ${PAGE_SIZE.height}px; padding: ${PAGE_MARGIN.y}px ${PAGE_MARGIN.x}px;
}
.page + .page { page-break-before: always }
footer { position: absolute; bottom: ${PAGE_MARGIN.y}px; width: ${CONTENT_WIDTH}px }
.row { display: flex; align-items: flex-start }
.row > div { flex: none }
.centered { align-items: center }
.rounded { border-radius: 10px }
.inset { background: ${LIGHT_COLORS.inset} }
.divider { height: 1px; background: ${LIGHT_COLORS.text}1F }
.divider.dark { background: ${LIGHT_COLORS.text} }
${TEXT_RULES.join('\n')}
${TONE_RULES.join('\n')}
@media screen {
  html { background: ${LIGHT_COLORS.outline} }
  .page { margin: ${PREVIEW_GUTTER}px auto; box-shadow: 0 2px 10px ${LIGHT_COLORS.neutralTint} }
}`;
