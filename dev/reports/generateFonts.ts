import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import subsetFont from 'subset-font';
import type { FontWeight } from '../../src/report/layout/textStyles';
import { FONT_FAMILIES } from '../../src/theme/tokens';
import { launchBrowser } from '../browser/launchBrowser';
import { runScript } from '../scripts/runScript';

// Writes the font subsets that the report embeds, with the character widths for its line breaks.

const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');

/** Basic Latin, Latin-1 Supplement and Latin Extended-A. */
const LATIN_CHARACTER_COUNT = 0x180;
const SYMBOLS = 'ȘșȚț–—‘’‚“”„•…€−≤≥';

interface ReportFont {
  woff2Base64: string;
  widthsEm: Record<string, number>;
}

function listCharacters(): string[] {
  const latinCharacters = Array.from({ length: LATIN_CHARACTER_COUNT }, (_, code) =>
    String.fromCharCode(code),
  );
  return [...latinCharacters, ...SYMBOLS].filter(character => !/\p{C}/u.test(character));
}

/** Runs in the browser. A character whose width depends on the fallback font is not in the font. */
async function measureCharacters({
  woff2Base64,
  characters,
}: {
  woff2Base64: string;
  characters: string[];
}): Promise<ReportFont['widthsEm']> {
  const fontSize = 1000;
  document.fonts.add(
    await new FontFace('Subset', `url(data:font/woff2;base64,${woff2Base64})`).load(),
  );
  const context = document.createElement('canvas').getContext('2d') as CanvasRenderingContext2D;
  const entries = characters.flatMap(character => {
    const [width, otherWidth] = ['serif', 'monospace'].map(fallbackFamily => {
      context.font = `${fontSize}px Subset, ${fallbackFamily}`;
      return Math.round(context.measureText(character).width);
    });
    return width === otherWidth ? [[character, width / fontSize]] : [];
  });
  return Object.fromEntries(entries);
}

async function createReportFont(fontWeight: FontWeight, page: Page): Promise<ReportFont> {
  const characters = listCharacters();
  const font = await readFile(path.join(FONT_DIRECTORY, `${FONT_FAMILIES[fontWeight]}.ttf`));
  const subset = await subsetFont(font, characters.join(''), { targetFormat: 'woff2' });
  const woff2Base64 = subset.toString('base64');
  return {
    woff2Base64,
    widthsEm: await page.evaluate(measureCharacters, { woff2Base64, characters }),
  };
}

runScript(async addCleanup => {
  const browser = await launchBrowser();
  addCleanup(() => browser.close());
  const fonts: Record<FontWeight, ReportFont> = {
    regular: await createReportFont('regular', await browser.newPage()),
    semiBold: await createReportFont('semiBold', await browser.newPage()),
  };
  await writeFile(
    path.join(FONT_DIRECTORY, 'reportFonts.json'),
    `${JSON.stringify(fonts, null, 2)}\n`,
  );
  return 0;
});
