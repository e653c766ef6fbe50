import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { advanceTime, openRoute, pressControl, renderApp } from './renderApp';
import { seedCompliantLot } from './reportContent';

/** Opens `routeName` for a new lot that meets its targets. */
export async function openCompliantLot(routeName, app = new FakeApp()) {
  const lot = await seedCompliantLot(app.storage);
  await renderApp(app);
  await openRoute(routeName, { lotId: lot.id });
  await advanceTime(0);
  const listReports = () => app.storage.repository.listChildRecords('reports', lot.id);
  return { app, lot, listReports, sharedFiles: app.services.shareSheet.sharedFiles };
}

export async function createReport() {
  await pressControl('Create and share PDF');
  await screen.findByRole('button', { name: 'Create and share PDF' });
}
