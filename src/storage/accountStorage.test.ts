import { generatePasses, seedSession } from '../../dev/fixtures/sessionFixtures';
import { CompactionHarness, waitUntilIdle } from '../../test/support/CompactionHarness';
import { createAccountStorage, deleteAccountStorage } from './accountStorage';

async function createRolledLot() {
  const harness = new CompactionHarness();
  await seedSession(harness.storage, harness.lot, generatePasses(harness.lot, [{}]));
  await waitUntilIdle();
  return harness;
}

it('keeps the installation id across a restart', async () => {
  const harness = new CompactionHarness();
  const { installationId } = harness.storage;
  await harness.restartStorage();
  expect(harness.storage.installationId).toBe(installationId);
});

it('shows a second account none of the records of the first', async () => {
  const { platform } = await createRolledLot();
  expect(createAccountStorage(platform, 'user-2').repository.listRecords('lots')).toEqual([]);
});

describe('deleting a project', () => {
  it('removes its sample and cache files', async () => {
    const { storage, platform, lot } = await createRolledLot();
    expect(platform.fileSystem.listFilePaths()).toHaveLength(2);
    storage.repository.deleteRecord('projects', lot.projectId);
    await waitUntilIdle();
    expect(platform.fileSystem.listFilePaths()).toEqual([]);
  });

  it('removes them at the next start when the removal fails', async () => {
    const harness = await createRolledLot();
    const { fileSystem } = harness.platform;
    const removeSpy = jest.spyOn(fileSystem, 'removePath').mockRejectedValue(new Error('EIO'));
    harness.storage.repository.deleteRecord('projects', harness.lot.projectId);
    await waitUntilIdle();
    await harness.restartStorage(() => removeSpy.mockRestore());
    await waitUntilIdle();
    expect(fileSystem.listFilePaths()).toEqual([]);
  });
});

describe('deleteAccountStorage', () => {
  it('removes every key and file of the account', async () => {
    const { storage, platform } = await createRolledLot();
    await storage.stopBackgroundWork();
    await deleteAccountStorage(platform, storage.userId);
    expect(storage.keyValueStore.listKeys()).toEqual([]);
    expect(platform.fileSystem.listFilePaths()).toEqual([]);
  });

  it('is not undone by a lot that is loaded afterwards', async () => {
    const harness = await createRolledLot();
    await harness.storage.stopBackgroundWork();
    await deleteAccountStorage(harness.platform, harness.storage.userId);
    await expect(harness.loadResult()).rejects.toThrow('closed');
    expect(harness.storage.keyValueStore.listKeys()).toEqual([]);
  });

  it('keeps the files of another account', async () => {
    const { platform } = await createRolledLot();
    await deleteAccountStorage(platform, 'user');
    expect(platform.fileSystem.listFilePaths()).toHaveLength(2);
  });
});
