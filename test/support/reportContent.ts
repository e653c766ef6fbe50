import { seedLot } from '../../dev/fixtures/recordFixtures';
import { COMPLIANT_PASSES } from '../../dev/fixtures/resultFixtures';
import { generateLotPasses, seedSession } from '../../dev/fixtures/sessionFixtures';

/** It contains HTML, a relative path, a formula, quotes and a letter outside ASCII. */
export const SPECIAL_CHARACTER_NAME = '<b>A&B</b> ../=1+1 "Ü"';

export async function seedCompliantLot(storage, lotOverrides = {}) {
  const lot = seedLot(storage, lotOverrides);
  await seedSession(storage, lot, generateLotPasses(lot, COMPLIANT_PASSES));
  return lot;
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** The visible text of each page of a report's HTML. */
export function readPageTexts(html) {
  return html
    .split('<section class="page">')
    .slice(1)
    .map(page => collapseWhitespace(page.replace(/<[^>]*>/g, ' ')))
    .map(text => text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)));
}
