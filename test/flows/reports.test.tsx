import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { FakeHtmlView } from '../../dev/fakes/fakeDocuments';
import { syncApp } from '../../dev/fixtures/conflictFixtures';
import { startRecording } from '../support/liveActions';
import { advanceTime, applyChange, openRoute, pressControl } from '../support/renderApp';
import { createReport, openCompliantLot } from '../support/reportActions';
import { readPageTexts } from '../support/reportContent';

async function readPreviewText() {
  await screen.findByLabelText('Preview of the report');
  return readPageTexts(screen.UNSAFE_getByType(FakeHtmlView).props.html).join(' ');
}

function listReportFiles(app) {
  return app.services.fileSystem.listEntryNames(`${app.storage.accountDirectory}/reports`);
}

async function deleteRevision(revisionNumber) {
  await pressControl(`Actions for revision ${revisionNumber}`);
  await pressControl('Delete report');
  await pressControl('Delete');
}

/** Printing waits until the returned function is called. */
function delayPrinting({ services: { pdfPrinter } }) {
  const printPdf = pdfPrinter.printPdf.bind(pdfPrinter);
  let resumePrinting;
  const resumption = new Promise(resolve => (resumePrinting = resolve));
  pdfPrinter.printPdf = (html, path) => resumption.then(() => printPdf(html, path));
  return resumePrinting;
}

afterEach(() => jest.restoreAllMocks());

test('the preview is a draft of the report', async () => {
  await openCompliantLot('Report');

  expect(await readPreviewText()).toMatch(/^Compaction report Draft .* Targets met/);
});

test('the preview follows a change of the targets', async () => {
  const { app, lot } = await openCompliantLot('Report');

  await applyChange(() => app.storage.repository.updateRecord('lots', lot.id, { targetPasses: 4 }));
  await advanceTime(1000);

  expect(await readPreviewText()).toContain('Targets not met');
});

test('a failed preview can be retried', async () => {
  const app = new FakeApp();
  jest.spyOn(app.storage.compactionService, 'loadLot').mockRejectedValueOnce(new Error('EIO'));
  await openCompliantLot('Report', app);
  await screen.findByText('The recording could not be read');

  await pressControl('Try again');

  expect(await readPreviewText()).toContain('Targets met');
});

test('a running recording is named and does not rebuild the preview', async () => {
  const { lot } = await startRecording();
  await openRoute('Report', { lotId: lot.id });
  await advanceTime(1000);
  const previewText = await readPreviewText();

  await advanceTime(3000);

  expect(screen.getByText(/still being recorded/)).toBeOnTheScreen();
  expect(await readPreviewText()).toBe(previewText);
});

test('a new report is listed with its map image, verdict and upload state', async () => {
  const { app } = await openCompliantLot('Report');
  await applyChange(() => app.services.device.setOnline(false));

  await createReport();

  expect(await screen.findByTestId('reportThumbnail')).toBeOnTheScreen();
  expect(screen.getByText('Revision 1')).toBeOnTheScreen();
  expect(screen.getByText('Targets met')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  expect(screen.queryByText('Outdated')).toBeNull();
});

test('a report is outdated but unchanged after its targets change', async () => {
  const { app, lot, sharedFiles } = await openCompliantLot('Report');
  await createReport();

  await applyChange(() => app.storage.repository.updateRecord('lots', lot.id, { targetPasses: 4 }));
  await advanceTime(1000);
  await pressControl('Share revision 1');

  expect(screen.getByText('Outdated')).toBeOnTheScreen();
  expect(screen.getByText('Targets met')).toBeOnTheScreen();
  expect(sharedFiles[1]).toEqual(sharedFiles[0]);
});

test('a listed report keeps the precision of its own compliance requirement', async () => {
  const { app, lot } = await openCompliantLot('Report');
  await createReport();
  const expectedText = screen.getByText(/^\d+\s%$/).props.children;

  await applyChange(() =>
    app.storage.repository.updateRecord('lots', lot.id, { requiredCompliancePct: 99.95 }),
  );
  await advanceTime(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('deleting a report removes its files', async () => {
  const { app } = await openCompliantLot('Report');
  await createReport();

  await deleteRevision(1);
  await applyChange(() => syncApp(app));

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(await listReportFiles(app)).toEqual([]);
});

test('the number of a deleted revision is not used again', async () => {
  const { listReports } = await openCompliantLot('Report');
  await createReport();
  await createReport();
  await deleteRevision(2);

  await createReport();

  expect(
    listReports()
      .map(report => report.revisionNumber)
      .sort(),
  ).toEqual([1, 3]);
});

test('a second tap during printing creates no second report', async () => {
  const { app, listReports } = await openCompliantLot('Report');
  const resumePrinting = delayPrinting(app);

  await pressControl('Create and share PDF');
  await pressControl('Creating the PDF…');
  await applyChange(resumePrinting);

  expect(listReports()).toHaveLength(1);
});

test('leaving the screen during printing discards the report', async () => {
  const { app, listReports, sharedFiles } = await openCompliantLot('Report');
  const resumePrinting = delayPrinting(app);
  await pressControl('Create and share PDF');

  await pressControl('Back');
  await applyChange(resumePrinting);

  expect([listReports(), sharedFiles, await listReportFiles(app)]).toEqual([[], [], []]);
});

test('a full disk is reported and leaves no partial report', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { app, listReports } = await openCompliantLot('Report');
  app.services.fileSystem.freeByteCount = 100;

  await createReport();

  expect(screen.getByText(/free storage/)).toBeOnTheScreen();
  expect([listReports(), await listReportFiles(app)]).toEqual([[], []]);
});

test('a report is shared although its map image cannot be captured', async () => {
  const { app, sharedFiles } = await openCompliantLot('Report');
  jest.spyOn(app.services.viewCapturer, 'capturePng').mockRejectedValue(new Error('no view'));

  await createReport();

  expect(sharedFiles).toHaveLength(1);
});

test('a failed upload says what to do', async () => {
  const { app } = await openCompliantLot('Report');
  await createReport();

  await app.services.fileSystem.removePath(`${app.storage.accountDirectory}/reports`);
  await applyChange(() => syncApp(app));

  expect(screen.getByText('Upload failed')).toBeOnTheScreen();
  expect(screen.getByText(/Create a new report/)).toBeOnTheScreen();
});

test('the deletion of its project replaces the open report', async () => {
  const { app, lot } = await openCompliantLot('Report');
  await createReport();

  await applyChange(() => app.storage.repository.deleteRecord('projects', lot.projectId));

  expect(screen.getByText('This item no longer exists')).toBeOnTheScreen();
});
