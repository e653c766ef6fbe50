import { DEFAULT_COLOR_THRESHOLDS } from '../../src/domain/settings';
import { buildReportHtml, type ReportOptions } from '../../src/report/buildReportHtml';
import { loadReportInputs } from '../../src/report/reportInputs';
import { FakeClock } from '../fakes/FakeClock';
import { createTestLocalization } from '../fixtures/localizationFixtures';
import { openTestStorage } from '../fixtures/storageFixtures';
import type { LotSeeder } from './sampleLots';

const ISSUE_TIME_MS = Date.UTC(2027, 4, 17, 9, 30);

/** Resolves to the HTML for a lot in a new storage. */
export async function buildSampleReport(
  seedSampleLot: LotSeeder,
  overrides: Partial<ReportOptions> = {},
): Promise<string> {
  const storage = openTestStorage();
  const lot = await seedSampleLot(storage);
  return buildReportHtml(await loadReportInputs(storage, lot.id), {
    clock: new FakeClock(ISSUE_TIME_MS),
    localization: createTestLocalization(),
    thresholds: DEFAULT_COLOR_THRESHOLDS,
    revisionNumber: 1,
    authorName: 'Site office',
    ...overrides,
  });
}
