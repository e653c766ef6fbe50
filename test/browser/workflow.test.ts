import { env } from 'node:process';
import { createVerifiedUser } from '../../dev/backend/emulatorAdmin';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { collapseWhitespace, SPECIAL_CHARACTER_NAME } from '../support/reportContent';
import { readPdfPages } from './support/readPdfPages';
import {
  connectCompactor,
  createAreaLot,
  createEarthworkLayer,
  createProject,
  pressButton,
  recordPasses,
  shareReport,
  signIn,
} from './support/workflowSteps';

// The limits only end a run that hangs.
const STEP_TIMEOUT_MS = 180_000;
const TEST_TIMEOUT_MS = 600_000;

const FIGURE_PATTERNS = [
  /rolled area on target\D+(\d+ %)/i,
  /lot rolled (\d+ %)/i,
  /lot on target (\d+ %)/i,
  /45 CMV or more (\d+ %)/,
  /2 or more (\d+ %)/,
  ...['Stiffness, CMV', 'Passes', 'Speed, km/h', 'Frequency, Hz', 'Amplitude, mm', 'Jump, %'].map(
    label => new RegExp(`${label} ([\\d.]+ [\\d.]+ [\\d.]+)`),
  ),
  /Recording time ((?:\d+ min )?\d+ s)/,
  /Area rolled ([\d,.]+ m²)/,
  /Position accuracy ([\d.]+ cm)/,
  /Measurements ([\d,]+)/,
];

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

function extractFigures(text) {
  return FIGURE_PATTERNS.map(pattern => {
    expect(text).toMatch(pattern);
    return text.match(pattern)[1];
  });
}

async function readSummaryText(page) {
  await page.getByText('Recording time').waitFor();
  return collapseWhitespace(await page.locator('#root').innerText());
}

test(
  'a new user records a lot and shares a PDF with the figures of its summary',
  async () => {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
    page.setDefaultTimeout(STEP_TIMEOUT_MS);
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto(env.PREVIEW_URL);

    await signIn(page, await createVerifiedUser());
    await createProject(page, SPECIAL_CHARACTER_NAME);
    await createEarthworkLayer(page);
    await createAreaLot(page, 'West half');
    await pressButton(page, 'West half');
    await connectCompactor(page);
    await recordPasses(page);
    const { fileName, bytes } = await shareReport(page);
    await pressButton(page, 'Back');

    const pdfPages = readPdfPages(bytes);
    expect(extractFigures(pdfPages.join(' '))).toEqual(extractFigures(await readSummaryText(page)));
    expect(pdfPages[0]).toContain(`${SPECIAL_CHARACTER_NAME} West half`);
    expect(fileName).toBe('b-A-B-b-1-1-Ü_West-half_rev1.pdf');
    expect(pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
