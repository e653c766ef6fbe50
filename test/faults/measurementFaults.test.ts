import { WEEK_ROLLOVER_MS } from '../../src/receiver/ReceiverClock';
import {
  CELLS_PER_METRE,
  RecordingHarness,
  startPhoneRecording,
  startRollerRecording,
} from '../support/RecordingHarness';

const HOUR_MS = 3_600_000;

function setPhoneClockBack({ phone: { clock } }) {
  clock.setUnixTimeMs(clock.getUnixTimeMs() - HOUR_MS);
}

describe('a wrong clock', () => {
  async function recordTwoPasses({ receiverOffsetMs = 0, onReversal = () => {} } = {}) {
    const harness = new RecordingHarness();
    harness.receiverTimeMs += receiverOffsetMs;
    await harness.connectRoller();
    await harness.recorder.startRecording(harness.lot.id);
    await harness.sendEpochs(10_000);
    onReversal(harness);
    await harness.sendEpochs(10_000, { gear: 'reverse' });
    const { cellCountByPassCount, recordingTimeS } = await harness.stopRecording();
    return { cellCountByPassCount, recordingTimeS, samples: await harness.readSamples() };
  }

  test('a receiver date that is 1,024 weeks old gives the result of a clean run', async () => {
    expect(await recordTwoPasses({ receiverOffsetMs: -WEEK_ROLLOVER_MS })).toEqual(
      await recordTwoPasses(),
    );
  });

  test('a phone clock that goes back an hour gives the result of a clean run', async () => {
    expect(await recordTwoPasses({ onReversal: setPhoneClockBack })).toEqual(
      await recordTwoPasses(),
    );
  });

  test('a receiver clock that goes back 18 s gives the result of a clean run', async () => {
    const onReversal = harness => (harness.receiverTimeMs -= 18_000);

    expect(await recordTwoPasses({ onReversal })).toEqual(await recordTwoPasses());
  });

  test('one epoch from the future does not shift the later samples', async () => {
    const harness = await startRollerRecording();
    await harness.sendEpochs(1000);

    await harness.sendEpochs(100, { timestampMs: harness.receiverTimeMs + 100 * HOUR_MS });
    await harness.sendEpochs(1000);
    await harness.stopRecording();

    expect((await harness.readSamples()).at(-1).timestampMs).toBe(harness.receiverTimeMs);
  });

  test('the recording time of phone fixes ignores a phone clock that goes back', async () => {
    const harness = await startPhoneRecording();
    await harness.emitPhoneFixes(5);
    setPhoneClockBack(harness);
    await harness.emitPhoneFixes(5);

    expect(await harness.stopRecording()).toMatchObject({ sampleCount: 10, recordingTimeS: 9 });
  });

  test('the next session of phone fixes is later than the previous sample', async () => {
    const harness = await startPhoneRecording();
    await harness.emitPhoneFixes(1);
    await harness.stopRecording();
    setPhoneClockBack(harness);

    harness.connection.connectMachine(null, harness.listSessions()[0].machineId);
    await harness.recorder.startRecording(harness.lot.id);
    await harness.emitPhoneFixes(1);
    await harness.stopRecording();

    const [firstSample, secondSample] = await harness.readSamples();
    expect(secondSample.timestampMs).toBeGreaterThan(firstSample.timestampMs);
  });
});

test('a fix at 0° N, 0° E changes neither cell count, map extent nor maximum speed', async () => {
  async function recordWithEpoch(fields) {
    const harness = await startRollerRecording();
    await harness.sendEpochs(5000);
    await harness.sendEpochs(100, fields);
    await harness.sendEpochs(5000);
    const { grid, summary } = await harness.loadCompaction();
    return [summary.coveredCellCount, grid.getCoveredBounds(), summary.speedKmh.max];
  }

  expect(await recordWithEpoch({ lat: 0, lng: 0 })).toEqual(await recordWithEpoch({}));
});

test('coverage across a pause: 30 m that are driven while paused stay uncovered', async () => {
  const harness = await startRollerRecording();
  await harness.sendEpochs(10_000);

  harness.recorder.pauseRecording();
  await harness.sendEpochs(30_000);
  await harness.recorder.resumeRecording();
  await harness.sendEpochs(10_000);

  expect((await harness.stopRecording()).coveredCellCount).toBe(20 * CELLS_PER_METRE);
});
