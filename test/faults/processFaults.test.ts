import { LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { getLotStatus } from '../../src/domain/lotRules';
import { CELLS_PER_METRE, startRollerRecording } from '../support/RecordingHarness';

describe('the system ends the app', () => {
  async function restartWhilePaused() {
    const harness = await startRollerRecording();
    await harness.sendEpochs(10_000);
    harness.recorder.pauseRecording();
    await harness.advanceTime(0);
    await harness.restartApp();
    return harness;
  }

  test('a paused lot is still paused', async () => {
    const harness = await restartWhilePaused();

    expect(getLotStatus(harness.listSessions())).toBe('paused');
    expect(harness.getPauseReason()).toBe('interrupted');
  });

  test('all cells are available before a new sample arrives', async () => {
    const harness = await restartWhilePaused();
    const { store } = harness.phone.storage.compactionService.openLot(harness.lot.id);
    await harness.advanceTime(1000);

    expect(store.getState().compaction.summary.coveredCellCount).toBe(10 * CELLS_PER_METRE);
  });

  test('resuming continues the same session', async () => {
    const harness = await restartWhilePaused();

    await harness.connectRoller();
    await harness.recorder.resumeRecording();
    await harness.sendEpochs(5000);
    await harness.stopRecording();

    expect(harness.listSessions()).toMatchObject([{ state: 'completed', sampleCount: 150 }]);
  });

  test('a kill at any moment loses at most 1 s of samples', async () => {
    for (let epochCount = 20; epochCount < 32; epochCount++) {
      const harness = await startRollerRecording();
      await harness.sendEpochs(epochCount * 100);

      await harness.restartApp();

      expect((await harness.readSamples()).length).toBeGreaterThan(epochCount - 10);
    }
  });

  test('a lot that was recording opens paused', async () => {
    const harness = await startRollerRecording();
    await harness.sendEpochs(2000);

    await harness.restartApp();

    expect(getLotStatus(harness.listSessions())).toBe('paused');
  });

  test('the lane, its distance and the recording time are restored', async () => {
    const harness = await startRollerRecording(LANE_LOT_OVERRIDES);
    harness.recorder.selectLane(2);
    await harness.sendEpochs(5100);
    await harness.advanceTime(1000);

    await harness.restartApp();

    expect(harness.recorder.store.getState()).toMatchObject({
      laneIndex: 2,
      isLaneDistanceUnconfirmed: true,
    });
    expect(harness.recorder.liveStore.getState()).toMatchObject({
      laneDistanceM: expect.closeTo(5),
      recordingTimeS: 5,
    });
  });
});

describe('recording stalls with the screen off', () => {
  async function suspendForTenMinutes() {
    const harness = await startRollerRecording();
    await harness.sendEpochs(10_100);
    harness.phone.clock.skipTime(600_000);
    harness.receiverTimeMs += 600_000;
    harness.northM = 210;
    harness.sendEpoch();
    await harness.sendEpochs(10_000);
    return harness.stopRecording();
  }

  test('no cell between the two positions is covered', async () => {
    expect((await suspendForTenMinutes()).coveredCellCount).toBe(20 * CELLS_PER_METRE);
  });

  test('the gap is not recording time', async () => {
    expect((await suspendForTenMinutes()).recordingTimeS).toBeCloseTo(20);
  });

  test('samples reach the file although no timer fires', async () => {
    const harness = await startRollerRecording();
    jest.spyOn(harness.phone.clock, 'startTimeout').mockReturnValue(() => {});
    harness.phone.clock.clearTimers();

    await harness.sendEpochs(5000);

    expect((await harness.readSamples()).length).toBeGreaterThan(40);
  });

  test('a location event detects the link loss although no timer fires', async () => {
    const harness = await startRollerRecording();
    harness.phone.clock.clearTimers();

    await harness.emitPhoneFixes(4);

    expect(harness.getPauseReason()).toBe('linkLost');
  });
});

describe('the disk is full', () => {
  async function fillDisk() {
    const harness = await startRollerRecording();
    await harness.sendEpochs(4000);
    await harness.advanceTime(1000);
    harness.phone.fileSystem.freeByteCount = 10;
    await harness.sendEpochs(3000);
    return harness;
  }

  test('the recording pauses and keeps what was written', async () => {
    const harness = await fillDisk();

    expect(harness.getPauseReason()).toBe('storageFull');
    expect(await harness.readSamples()).toHaveLength(40);
  });

  test('resuming is refused until space is free', async () => {
    const harness = await fillDisk();

    expect(await harness.recorder.resumeRecording()).toBe('storageFull');
  });

  test('resuming writes the samples that did not fit', async () => {
    const harness = await fillDisk();
    harness.phone.fileSystem.freeByteCount = Infinity;

    await harness.recorder.resumeRecording();

    expect(harness.getPauseReason()).toBeNull();
    expect(await harness.readSamples()).toHaveLength(48);
  });

  test('a stop that would lose samples is refused once', async () => {
    const harness = await startRollerRecording();
    harness.phone.fileSystem.freeByteCount = 0;
    await harness.sendEpochs(300);

    expect(await harness.recorder.stopRecording()).toBe('storageFull');
    expect(await harness.recorder.stopRecording()).toBeNull();
  });
});
