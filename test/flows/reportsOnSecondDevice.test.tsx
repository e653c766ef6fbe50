import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { syncApp } from '../../dev/fixtures/conflictFixtures';
import { advanceTime, applyChange, openRoute, pressControl, renderApp } from '../support/renderApp';
import { createReport, openCompliantLot } from '../support/reportActions';
import { readPageTexts } from '../support/reportContent';

function failRoute(app, route) {
  app.services.backend.network.selectFault = ({ endpointName }) =>
    endpointName === `sync/${route}` ? 'lostRequest' : null;
}

/** Creates a report on one device and opens it on another. Calls of `failingRoute` fail on both. */
async function openOnSecondDevice(failingRoute) {
  const firstApp = new FakeApp();
  failRoute(firstApp, failingRoute);
  const first = await openCompliantLot('Report', firstApp);
  await createReport();
  screen.unmount();
  const app = new FakeApp({ server: firstApp.services.backend.server });
  failRoute(app, failingRoute);
  for (const device of [firstApp, app]) {
    await syncApp(device);
    await syncApp(device);
  }
  firstApp.killProcess();
  await renderApp(app);
  await openRoute('Report', { lotId: first.lot.id });
  await pressControl('Reports (1)');
  return { app, originalFile: first.sharedFiles[0] };
}

test('the report is downloaded and shared unchanged', async () => {
  const { app, originalFile } = await openOnSecondDevice();

  await pressControl('Share revision 1');

  expect(app.services.shareSheet.sharedFiles).toEqual([originalFile]);
});

test('the map image is downloaded for the list', async () => {
  await openOnSecondDevice();

  expect(await screen.findByTestId('reportThumbnail')).toBeOnTheScreen();
});

test('the input digest is the same with other units and another language', async () => {
  const { app } = await openOnSecondDevice();
  await applyChange(() =>
    app.appServices.settingsStore.setState({ language: 'de', unitSystem: 'us' }),
  );

  await pressControl('PDF erstellen und teilen');
  await screen.findByText('Revision 2');

  const [first, second] = app.storage.repository.listRecords('reports');
  expect(second.inputDigest).toBe(first.inputDigest);
});

test('sharing while offline explains that the download failed', async () => {
  const { app } = await openOnSecondDevice();
  await applyChange(() => app.services.device.setOnline(false));

  await pressControl('Share revision 1');

  expect(screen.getByText(/could not be downloaded/)).toBeOnTheScreen();
});

test('sharing a report that is not uploaded yet says so', async () => {
  await openOnSecondDevice('uploadReportFile');

  await pressControl('Share revision 1');

  expect(screen.getByText(/has not uploaded it yet/)).toBeOnTheScreen();
});

describe.each(['uploadSamples', 'downloadSamples'])('while %s fails', failingRoute => {
  test('missing samples are named and do not mark the report as outdated', async () => {
    await openOnSecondDevice(failingRoute);
    await advanceTime(1000);

    expect(screen.getByText(/have not arrived yet/)).toBeOnTheScreen();
    expect(screen.queryByText('Outdated')).toBeNull();
  });

  test('a report that lacks samples says so on its first page', async () => {
    const { app } = await openOnSecondDevice(failingRoute);

    await createReport();

    expect(readPageTexts(app.services.pdfPrinter.printedHtml[0])[0]).toContain('Incomplete:');
  });
});

test('no samples are named as missing after a complete transfer', async () => {
  await openOnSecondDevice();
  await advanceTime(1000);

  expect(screen.queryByText(/have not arrived yet/)).toBeNull();
});
