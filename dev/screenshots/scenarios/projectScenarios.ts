import { seedLayer, seedLot, seedProject } from '../../fixtures/recordFixtures';
import { LONGEST_NAME, seedRoadProject } from '../../fixtures/siteFixtures';
import type { Scenario, ScenarioContext } from '../scenario';

async function seedProjects({ app, advanceTime }: ScenarioContext): Promise<void> {
  seedProject(app.storage, { name: LONGEST_NAME, site: LONGEST_NAME });
  await advanceTime(60_000);
  const { id: projectId } = seedProject(app.storage, { name: 'Logistics yard', site: 'Plot 12' });
  seedLot(app.storage, {}, seedLayer(app.storage, { projectId }));
  await advanceTime(60_000);
  await seedRoadProject(app.storage);
  await advanceTime(15_000);
}

async function openProjectMenu({ app, pressControl }: ScenarioContext): Promise<void> {
  await pressControl(`Actions for ${seedProject(app.storage).name}`);
}

export const projectScenarios: Scenario[] = [
  { name: 'project-list-empty' },
  { name: 'project-list-filled', prepareState: seedProjects },
  {
    name: 'project-list-loading',
    async prepareState({ app }) {
      app.accountServices.syncService.statusStore.setState({
        phase: 'syncing',
        lastSyncedAt: null,
      });
    },
  },
  {
    name: 'project-list-offline-500-projects',
    async prepareState({ app, advanceTime }) {
      app.services.device.setOnline(false);
      for (let number = 1; number <= 500; number++) {
        seedProject(app.storage, { name: `County road ${number}` });
      }
      await advanceTime(2000);
    },
  },
  {
    name: 'project-list-no-match',
    async prepareState({ app, typeText }) {
      seedProject(app.storage);
      await typeText(/^Search/, 'airport');
    },
  },
  { name: 'project-list-menu', prepareState: openProjectMenu },
  {
    name: 'project-list-delete',
    async prepareState(context) {
      await openProjectMenu(context);
      await context.pressControl('Delete project');
    },
  },
  {
    name: 'project-form-edit',
    prepareState: ({ app, openRoute }) =>
      openRoute('ProjectForm', { projectId: seedProject(app.storage).id }),
  },
  {
    name: 'project-form-error',
    async prepareState({ pressControl }) {
      await pressControl('New project');
      await pressControl('Save');
    },
  },
  {
    name: 'project-form-discard',
    async prepareState({ pressControl, typeText }) {
      await pressControl('New project');
      await typeText('Project name', 'Mill Lane');
      await pressControl('Back');
    },
  },
  {
    name: 'project-detail-empty',
    prepareState: ({ app, openRoute }) =>
      openRoute('ProjectDetail', { projectId: seedProject(app.storage).id }),
  },
  {
    name: 'project-detail-filled',
    prepareState: async ({ app, openRoute }) =>
      openRoute('ProjectDetail', { projectId: (await seedRoadProject(app.storage)).id }),
  },
  {
    name: 'project-detail-long-names',
    async prepareState({ app, openRoute }) {
      const name = LONGEST_NAME;
      const { id: projectId } = seedProject(app.storage, {
        name,
        site: name,
        client: name,
        notes: name,
        archived: true,
      });
      seedLot(
        app.storage,
        { name, isTraining: true },
        seedLayer(app.storage, { projectId, name, material: name }),
      );
      await openRoute('ProjectDetail', { projectId });
    },
  },
  {
    name: 'project-detail-deleted',
    prepareState: ({ openRoute }) => openRoute('ProjectDetail', { projectId: 'deleted' }),
  },
  {
    name: 'layer-form-new',
    prepareState: ({ app, openRoute }) =>
      openRoute('LayerForm', { projectId: seedProject(app.storage).id }),
  },
  {
    name: 'layer-form-edit',
    async prepareState({ app, openRoute }) {
      const { projectId, layerId } = seedLot(app.storage);
      await openRoute('LayerForm', { projectId, layerId });
    },
  },
];
