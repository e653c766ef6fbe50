import { launchBrowser } from '../../dev/browser/launchBrowser';
import { printHtmlToPdf } from '../../dev/browser/printHtmlToPdf';
import { createTestLocalization } from '../../dev/fixtures/localizationFixtures';
import { buildSampleReport } from '../../dev/reports/buildSampleReport';
import { EXTREME_LOT_SEEDERS } from '../../dev/reports/extremeLots';
import { SAMPLE_LOT_SEEDERS } from '../../dev/reports/sampleLots';
import { readPdfPages } from './support/readPdfPages';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

/** Runs in the browser, on the header, the content and the footer of each page. */
function listOverflows(parts) {
  return parts.flatMap(part => {
    const { right, bottom } = part.getBoundingClientRect();
    const nextTop = part.nextElementSibling?.getBoundingClientRect().top ?? Infinity;
    const wideTexts = Array.from(part.querySelectorAll('p, text')).filter(element => {
      const hasWideLine = element.tagName === 'P' && element.scrollWidth > element.clientWidth;
      return hasWideLine || element.getBoundingClientRect().right > right + 1;
    });
    return (bottom > nextTop ? [part] : wideTexts).map(element => element.textContent);
  });
}

test.each(Object.keys(EXTREME_LOT_SEEDERS))('nothing overflows in the %s report', async name => {
  const localization = createTestLocalization({ language: 'de', unitSystem: 'us' });
  const page = await browser.newPage();
  await page.emulateMedia({ media: 'print' });

  await page.setContent(
    await buildSampleReport(EXTREME_LOT_SEEDERS[name], {
      localization,
      authorName: 'W'.repeat(80),
      hasMissingSamples: true,
    }),
  );
  await page.evaluate('document.fonts.ready');

  expect(await page.locator('.page > *').evaluateAll(listOverflows)).toEqual([]);
});

test('each page of the HTML is one page of the PDF', async () => {
  const html = await buildSampleReport(SAMPLE_LOT_SEEDERS.lane);

  const pdfPages = readPdfPages(await printHtmlToPdf(html));

  expect(pdfPages.map(text => text.match(/Page \d+ of \d+/g))).toEqual(
    pdfPages.map((_, index) => [`Page ${index + 1} of ${pdfPages.length}`]),
  );
});
