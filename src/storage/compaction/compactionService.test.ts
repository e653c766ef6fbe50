import { BASE_SAMPLE, generatePasses, seedSession } from '../../../dev/fixtures/sessionFixtures';
import {
  CompactionHarness,
  getSummary,
  waitUntilIdle,
} from '../../../test/support/CompactionHarness';

const LATER = { startMs: BASE_SAMPLE.timestampMs + 3_600_000 };

async function openRolledLot() {
  const harness = new CompactionHarness();
  const session = await seedSession(
    harness.storage,
    harness.lot,
    generatePasses(harness.lot, [{}, {}, {}]),
  );
  const handle = harness.openLot();
  await waitUntilIdle();
  return { harness, session, handle };
}

describe('an open lot', () => {
  it('shows live samples within 200 ms, before they are flushed', async () => {
    const harness = new CompactionHarness();
    const writer = harness.startLiveSession();
    const handle = harness.openLot();
    await waitUntilIdle();
    generatePasses(harness.lot, [{}]).forEach(writer.appendSample);
    await harness.advanceTime(200);
    expect(getSummary(handle).coveredCellCount).toBe(120);
  });

  it('publishes a second of live samples five times', async () => {
    const harness = new CompactionHarness();
    const writer = harness.startLiveSession();
    const { store } = harness.openLot();
    await waitUntilIdle();
    const listener = jest.fn();
    store.subscribe(listener);
    for (const sample of generatePasses(harness.lot, [{}]).slice(0, 10)) {
      writer.appendSample(sample);
      await harness.advanceTime(100);
    }
    expect(listener).toHaveBeenCalledTimes(5);
  });

  it('follows a change of its targets', async () => {
    const { harness, handle } = await openRolledLot();
    harness.updateLot({ targetPasses: 4 });
    await waitUntilIdle();
    expect(getSummary(handle).compliancePct).toBe(0);
  });

  it('follows a rename without reading a sample', async () => {
    const { harness, handle } = await openRolledLot();
    const getReadCount = harness.trackSampleReads();
    harness.updateLot({ name: 'East half' });
    await waitUntilIdle();
    expect(handle.store.getState().compaction.lot.name).toBe('East half');
    expect(getReadCount()).toBe(0);
  });

  it('omits a session for as long as it is excluded', async () => {
    const { harness, session, handle } = await openRolledLot();
    const exclusion = harness.excludeSession(session);
    await waitUntilIdle();
    expect(getSummary(handle)).toMatchObject({ coveredCellCount: 0, sessions: [] });
    harness.storage.repository.deleteRecord('sessionExclusions', exclusion.id);
    await waitUntilIdle();
    expect(getSummary(handle).coveredCellCount).toBe(120);
  });

  it('reports progress during a rebuild', async () => {
    const harness = new CompactionHarness();
    await seedSession(
      harness.storage,
      harness.lot,
      generatePasses(harness.lot, Array(80).fill({})),
    );
    const ratios = [];
    harness
      .openLot()
      .store.subscribe(state => state.status === 'loading' && ratios.push(state.progressRatio));
    await waitUntilIdle();
    expect(ratios.length).toBeGreaterThan(3);
    expect(ratios).toEqual([...ratios].sort());
  });

  it('recovers from a read error on retry', async () => {
    const { harness, handle } = await openRolledLot();
    const readSpy = jest
      .spyOn(harness.platform.fileSystem, 'readBytes')
      .mockRejectedValue(new Error('EIO'));
    harness.updateLot({ targetPasses: 2 });
    await waitUntilIdle();
    expect(handle.store.getState()).toEqual({ status: 'error' });
    readSpy.mockRestore();
    handle.retryLoad();
    await waitUntilIdle();
    expect(getSummary(handle).coveredCellCount).toBe(120);
  });
});

describe('loadLot', () => {
  it('resolves to a snapshot that later samples do not change', async () => {
    const harness = new CompactionHarness();
    const writer = harness.startLiveSession();
    generatePasses(harness.lot, [{}]).forEach(writer.appendSample);
    const { grid } = await harness.storage.compactionService.loadLot(harness.lot.id);
    generatePasses(harness.lot, [{}], LATER).forEach(writer.appendSample);
    await harness.advanceTime(200);
    expect(grid.getCell(1, 20).passCount).toBe(1);
  });

  it('rejects for a lot that does not exist', async () => {
    const { storage } = new CompactionHarness();
    await expect(storage.compactionService.loadLot('missing')).rejects.toThrow('missing');
  });
});
