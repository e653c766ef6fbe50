import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Localization } from '../../src/i18n/localization';
import { printHtmlToPdf } from '../browser/printHtmlToPdf';
import { createTestLocalization } from '../fixtures/localizationFixtures';
import { runScript } from '../scripts/runScript';
import { buildSampleReport } from './buildSampleReport';
import { EXTREME_LOT_SEEDERS } from './extremeLots';
import { SAMPLE_LOT_SEEDERS, type LotSeeder } from './sampleLots';

// Usage: npm run sample-reports [-- NAME_PATTERN]

const OUTPUT_DIRECTORY = 'build/reports';
const namePattern = new RegExp(process.argv[2] ?? '');

async function printReports(
  seeders: Record<string, LotSeeder>,
  localization: Localization,
): Promise<void> {
  for (const name of Object.keys(seeders).filter(key => namePattern.test(key))) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.pdf`);
    const html = await buildSampleReport(seeders[name], { localization });
    await writeFile(outputPath, await printHtmlToPdf(html));
    console.log(outputPath);
  }
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await printReports(SAMPLE_LOT_SEEDERS, createTestLocalization());
  await printReports(
    EXTREME_LOT_SEEDERS,
    createTestLocalization({ language: 'de', unitSystem: 'us' }),
  );
  return 0;
});
