import {
  generatePasses,
  seedSession,
  seedSessionRecord,
} from '../../../dev/fixtures/sessionFixtures';
import { CompactionHarness, waitUntilIdle } from '../../../test/support/CompactionHarness';

const STRIP_PROGRESS = { coveredAreaM2: 30, lotCompliancePct: 25 };

async function restartWithRolledLot() {
  const harness = new CompactionHarness();
  const session = await seedSession(
    harness.storage,
    harness.lot,
    generatePasses(harness.lot, [{}, {}, {}]),
  );
  await waitUntilIdle();
  await harness.restartStorage();
  return { harness, session };
}

describe('the progress of a lot', () => {
  it('is available after a restart without reading a file', async () => {
    const { harness } = await restartWithRolledLot();
    const readSpy = jest.spyOn(harness.platform.fileSystem, 'readBytes');
    expect(harness.getProgress()).toEqual(STRIP_PROGRESS);
    await waitUntilIdle();
    expect(readSpy).not.toHaveBeenCalled();
  });

  it('is kept by a rename', async () => {
    const { harness } = await restartWithRolledLot();
    harness.updateLot({ name: 'East half' });
    expect(harness.getProgress()).toEqual(STRIP_PROGRESS);
  });

  it.each([
    ['an edit', harness => harness.updateLot({ targetPasses: 4 }), 30],
    ['an exclusion', (harness, session) => harness.excludeSession(session), 0],
  ])('is missing after %s until it is refreshed', async (_name, changeRecords, coveredAreaM2) => {
    const { harness, session } = await restartWithRolledLot();
    changeRecords(harness, session);
    expect(harness.getProgress()).toBeUndefined();
    await waitUntilIdle();
    expect(harness.getProgress()).toEqual({ coveredAreaM2, lotCompliancePct: 0 });
  });

  it('is refreshed when the app was killed directly after an edit', async () => {
    const { harness } = await restartWithRolledLot();
    harness.updateLot({ targetPasses: 4 });
    await harness.restartStorage();
    expect(harness.getProgress()).toBeUndefined();
    await waitUntilIdle();
    expect(harness.getProgress().lotCompliancePct).toBe(0);
  });

  it('follows a download', async () => {
    const { harness } = await restartWithRolledLot();
    const downloadSamples = harness.startRemoteSession();
    await waitUntilIdle();
    await harness.restartStorage();
    await downloadSamples(generatePasses(harness.lot, [{ stripIndex: 1 }]));
    expect(harness.getProgress()).toBeUndefined();
    await waitUntilIdle();
    expect(harness.getProgress().coveredAreaM2).toBe(60);
  });

  it('is missing while a session of another device has no downloaded sample', async () => {
    const { harness } = await restartWithRolledLot();
    seedSessionRecord(harness.storage, harness.lot, { installationId: 'other', sampleCount: 100 });
    await waitUntilIdle();
    expect(harness.getProgress()).toBeUndefined();
  });

  it('follows a recording', async () => {
    const harness = new CompactionHarness();
    const writer = harness.startLiveSession();
    await waitUntilIdle();
    await harness.advanceTime(2000);
    generatePasses(harness.lot, [{}, {}, {}]).forEach(writer.appendSample);
    await harness.advanceTime(200);
    expect(harness.getProgress()).toEqual(STRIP_PROGRESS);
  });

  it('is shown when the key-value store refuses it', async () => {
    const { harness } = await restartWithRolledLot();
    harness.updateLot({ targetPasses: 2 });
    harness.storage.keyValueStore.isWriteFailing = true;
    await waitUntilIdle();
    expect(harness.getProgress()).toEqual(STRIP_PROGRESS);
  });
});
