import { screen } from '@testing-library/react-native';
import { applyChange, pressControl } from '../support/renderApp';
import { createReport, openCompliantLot } from '../support/reportActions';

test('acceptance 10: a report made in airplane mode is pending, and uploaded once online', async () => {
  const { app, listReports } = await openCompliantLot('Report');
  await applyChange(() => app.services.device.setOnline(false));

  await createReport();
  await pressControl('Reports (1)');

  expect(listReports()).toMatchObject([{ uploadState: 'pending', remoteKey: null }]);
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();

  await applyChange(() => app.services.device.setOnline(true));
  await applyChange(app.accountServices.syncService.waitUntilIdle);

  expect(listReports()).toMatchObject([{ uploadState: 'uploaded', remoteKey: expect.any(String) }]);
  expect(screen.getByText('Uploaded')).toBeOnTheScreen();
});
