import { writeFileSync } from 'node:fs';
import { DEFAULT_COLOR_THRESHOLDS } from '../../src/domain/settings';
import { MISSING_VALUE } from '../../src/i18n/formatter';
import { buildReportHtml } from '../../src/report/buildReportHtml';
import { formatLocation } from '../../src/report/figures/formatLocation';
import { loadReportInputs } from '../../src/report/reportInputs';
import { printHtmlToPdf } from '../browser/printHtmlToPdf';
import { FakeClock } from '../fakes/FakeClock';
import { createTestLocalization } from '../fixtures/localizationFixtures';
import type { ReplayResult } from './replayLogs';

/**
 * The records require a layer thickness and spot test locations, which a lot file lacks. They enter
 * the report as NaN, so that no map shows a marker, and are printed as missing values.
 */
export async function writePdf({ phone, lot }: ReplayResult, outputPath: string): Promise<void> {
  const localization = createTestLocalization();
  const inputs = await loadReportInputs(phone.storage, lot.id);
  const location = inputs.compaction.geometry.unprojectPoint({ x: NaN, y: NaN });
  const html = await buildReportHtml(
    {
      ...inputs,
      layer: { ...inputs.layer, thicknessCm: NaN },
      spotTests: inputs.spotTests.map(spotTest => ({ ...spotTest, location })),
    },
    {
      localization,
      clock: new FakeClock(Date.now()),
      thresholds: DEFAULT_COLOR_THRESHOLDS,
      revisionNumber: null,
      authorName: '',
    },
  );
  const printedHtml = html
    .replaceAll(formatLocation(location, localization), MISSING_VALUE)
    .replaceAll(localization.formatter.formatSetting(NaN, 'thickness'), MISSING_VALUE);
  writeFileSync(outputPath, await printHtmlToPdf(printedHtml));
}
