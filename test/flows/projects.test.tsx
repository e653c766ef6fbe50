import { fireEvent, screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { seedLayer, seedLot, seedProject } from '../../dev/fixtures/recordFixtures';
import { generatePasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import {
  advanceTime,
  applyChange,
  getControl,
  getRouteName,
  openRoute,
  pressControl,
  renderApp,
  restartApp,
  setWindowSize,
  typeText,
} from '../support/renderApp';

async function renderRecordedLot() {
  const app = new FakeApp();
  const lot = seedLot(app.storage);
  const session = await seedSession(app.storage, lot, generatePasses(lot, [{}, {}, {}]));
  await renderApp(app);
  return { app, lot, session, repository: app.storage.repository };
}

async function enterNewProject() {
  const app = await renderApp();
  await pressControl('New project');
  await typeText('Project name', ' Mill Lane ');
  return app;
}

describe('project form', () => {
  test('a saved project is listed after a restart', async () => {
    await enterNewProject();
    await pressControl('Save');

    await restartApp();

    expect(getControl('Mill Lane')).toBeOnTheScreen();
  });

  test('a double tap on Save creates one project', async () => {
    const app = await enterNewProject();

    fireEvent.press(getControl('Save'));
    await pressControl('Save');

    expect(app.storage.repository.listRecords('projects')).toMatchObject([{ name: 'Mill Lane' }]);
  });

  test('a failed save is shown and keeps the entered text', async () => {
    const app = await enterNewProject();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    app.storage.keyValueStore.isWriteFailing = true;

    await pressControl('Save');

    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/Mill Lane/)).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', 'ProjectForm'],
    ['Discard', 'ProjectList'],
  ])('leaving with changes and choosing %s shows %s', async (choice, expectedRouteName) => {
    await enterNewProject();

    await pressControl('Back');
    await pressControl(choice);

    expect(getRouteName()).toBe(expectedRouteName);
  });

  test('rotation keeps the entered text', async () => {
    await enterNewProject();

    setWindowSize({ width: 1180, height: 800 });

    expect(screen.getByDisplayValue(/Mill Lane/)).toBeOnTheScreen();
  });

  test('an edit keeps a field that changed while the form was open', async () => {
    const { repository, lot } = await renderRecordedLot();
    await pressControl('Actions for North ring road');
    await pressControl('Edit project');
    await typeText('Project name', 'South ring road');
    await applyChange(() => repository.updateRecord('projects', lot.projectId, { client: 'City' }));

    await pressControl('Save');

    expect(repository.getRecord('projects', lot.projectId)).toMatchObject({
      name: 'South ring road',
      client: 'City',
    });
  });
});

describe('project list', () => {
  test.each(['muhl', 'STRASSE', 'plot mühl'])(
    'the search for %j finds only the matching project',
    async query => {
      const app = new FakeApp();
      seedProject(app.storage);
      seedProject(app.storage, { name: 'Mühlstraße', site: 'Plot 12' });
      await renderApp(app);

      await typeText('Search name, site or client', query);

      expect(screen.getByText('Mühlstraße')).toBeOnTheScreen();
      expect(screen.queryByText('North ring road')).toBeNull();
    },
  );

  test('an archived project moves to the archive', async () => {
    await renderRecordedLot();

    await pressControl('Actions for North ring road');
    await pressControl('Archive');
    expect(screen.queryByText('North ring road')).toBeNull();
    await pressControl('Archived 1');

    expect(screen.getByText('North ring road')).toBeOnTheScreen();
  });

  test('deleting a project removes its descendants and files', async () => {
    const { app, repository } = await renderRecordedLot();

    await pressControl('Actions for North ring road');
    await pressControl('Delete project');
    await pressControl('Delete');
    await advanceTime(5000);

    expect(['projects', 'layers', 'lots', 'sessions'].flatMap(repository.listRecords)).toEqual([]);
    expect(app.services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('a project with a paused session cannot be deleted', async () => {
    const { repository, session } = await renderRecordedLot();
    await applyChange(() => repository.updateRecord('sessions', session.id, { state: 'paused' }));

    await pressControl('Actions for North ring road');

    expect(screen.getByText('Stop the running or paused recording first.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete project' })).toBeNull();
  });
});

describe('project detail', () => {
  test('a lot shows its status and its share on target', async () => {
    const { lot } = await renderRecordedLot();

    await openRoute('ProjectDetail', { projectId: lot.projectId });
    await advanceTime(5000);

    expect(getControl('West half')).toHaveTextContent(/Completed.*120\sm².*25\s%/);
  });

  test('a new layer accepts a decimal comma', async () => {
    const app = new FakeApp();
    seedProject(app.storage);
    await renderApp(app);
    await pressControl('North ring road');

    await pressControl('Add layer');
    await typeText('Layer name', 'Surface course');
    await pressControl('SMA 11');
    await typeText('Thickness', '3,5');
    await pressControl('Save');

    expect(screen.getByText('SMA 11 · 3.5 cm')).toBeOnTheScreen();
  });

  test('deleting a lot keeps the other lots of its layer', async () => {
    const app = new FakeApp();
    const layer = seedLayer(app.storage);
    ['West half', 'East half'].forEach(name => seedLot(app.storage, { name }, layer));
    await renderApp(app);
    await pressControl('North ring road');

    await pressControl('Actions for West half');
    await pressControl('Delete lot');
    await pressControl('Delete');

    expect(screen.getAllByText(/ half$/).map(text => text.props.children)).toEqual(['East half']);
  });

  test('a project that is deleted while open is replaced by a notice', async () => {
    const { repository, lot } = await renderRecordedLot();
    await openRoute('ProjectDetail', { projectId: lot.projectId });

    await applyChange(() => repository.deleteRecord('projects', lot.projectId));

    expect(screen.getByText('This item no longer exists')).toBeOnTheScreen();
  });
});
