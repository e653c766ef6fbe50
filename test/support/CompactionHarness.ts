import { seedLot } from '../../dev/fixtures/recordFixtures';
import { seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { createFakeStoragePlatform, openTestStorage } from '../../dev/fixtures/storageFixtures';
import { encodeBlock } from '../../src/storage/blocks/blockFormat';
import { concatBytes } from '../../src/storage/blocks/concatBytes';
import { getGridCachePath } from '../../src/storage/compaction/gridCache';
import { encodeSamples } from '../../src/storage/samples/encodeSamples';

/** With in-memory fakes, all background work is microtasks. */
export function waitUntilIdle() {
  return new Promise(resolve => setImmediate(resolve));
}

export function getSummary(handle) {
  return handle.store.getState().compaction.summary;
}

/** The comparable content of a compaction. */
export function extractResult({ grid, summary }) {
  return {
    summary,
    cells: grid.listTiles().flatMap(tile => grid.listTileCells(tile)),
    bounds: grid.getCoveredBounds(),
  };
}

/** One lot in an account storage that can restart. */
export class CompactionHarness {
  platform = createFakeStoragePlatform();
  storage = openTestStorage(this.platform);

  constructor(lotOverrides = {}) {
    this.lot = seedLot(this.storage, lotOverrides);
    this.cachePath = getGridCachePath(this.storage.accountDirectory, this.lot.id);
  }

  openLot() {
    return this.storage.compactionService.openLot(this.lot.id);
  }

  async loadResult() {
    return extractResult(await this.storage.compactionService.loadLot(this.lot.id));
  }

  getProgress() {
    return this.storage.compactionService.progressStore.getState()[this.lot.id];
  }

  updateLot(changes) {
    this.storage.repository.updateRecord('lots', this.lot.id, changes);
  }

  excludeSession(session) {
    const fields = { lotId: this.lot.id, sessionId: session.id, reason: 'Wrong lot' };
    return this.storage.repository.createRecord('sessionExclusions', fields);
  }

  startLiveSession() {
    return this.storage.compactionService.openLiveWriter(
      seedSessionRecord(this.storage, this.lot, { id: 'local' }),
    );
  }

  /** Returns a function that downloads samples into a new session of another device. */
  startRemoteSession(id = 'remote') {
    seedSessionRecord(this.storage, this.lot, { id, installationId: 'other' });
    return samples => {
      const blocks = samples.map(sample => encodeBlock(encodeSamples([sample])));
      return this.storage.sampleStore.appendDownloadedBytes(id, concatBytes(blocks));
    };
  }

  async advanceTime(durationMs) {
    await this.platform.clock.advanceTime(durationMs);
    await waitUntilIdle();
  }

  /** Ends the process without closing any lot. `whileStopped` can change the files. */
  async restartStorage(whileStopped = () => undefined) {
    await this.storage.stopBackgroundWork();
    await whileStopped(this.platform.fileSystem);
    this.storage = openTestStorage(this.platform);
  }

  async rebuildResult() {
    await this.restartStorage(fileSystem => fileSystem.removePath(this.cachePath));
    return this.loadResult();
  }

  /** Returns a function that gives the number of samples read since this call. */
  trackSampleReads() {
    const { sampleStore } = this.storage;
    const { readSamples } = sampleStore;
    let sampleCount = 0;
    sampleStore.readSamples = async (sessionId, cursor) => {
      const batch = await readSamples(sessionId, cursor);
      sampleCount += batch.table.sampleCount;
      return batch;
    };
    return () => sampleCount;
  }
}
