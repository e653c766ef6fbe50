import { strFromU8 } from 'fflate';
import { pressControl } from '../support/renderApp';
import { createReport, openCompliantLot } from '../support/reportActions';
import { readPageTexts } from '../support/reportContent';

test('acceptance 9: generating the report shares a PDF with the map and the summary', async () => {
  const { sharedFiles } = await openCompliantLot('LotResult');
  await pressControl('Create report');

  await createReport();

  expect(sharedFiles).toMatchObject([
    { fileName: 'North-ring-road_West-half_rev1.pdf', mimeType: 'application/pdf' },
  ]);
  const content = strFromU8(sharedFiles[0].bytes);
  const [coverText, summaryText] = readPageTexts(content);
  expect(content).toMatch(/<g class="cells"[^>]*><path fill="#34D399" d="M/);
  expect(coverText).toContain('Lot on target 100 % Lot rolled 100 % Rolled area on target 100 %');
  expect(summaryText).toContain('Stiffness, CMV 50.0 50.0 50.0 Passes 3 3 3');
});
