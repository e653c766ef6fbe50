import { LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { RecordingHarness, startRollerRecording } from '../support/RecordingHarness';

const HOUR_MS = 3_600_000;

describe.each([
  ['an area lot', {}],
  ['a lane lot', LANE_LOT_OVERRIDES],
])('on %s', (_, lotOverrides) => {
  async function recordSamples(getReadingTimeMs) {
    const harness = new RecordingHarness(lotOverrides);
    harness.getReadingTimeMs = getReadingTimeMs;
    await harness.connectRoller();
    await harness.sendEpochs(100);
    await harness.recorder.startRecording(harness.lot.id);
    for (let stiffness = 1; stiffness <= 49; stiffness++) {
      await harness.sendEpochs(100, { stiffness });
    }
    await harness.stopRecording();
    return harness.readSamples();
  }

  test.each([
    ['is frozen', () => 0],
    ['is an hour ahead', timeMs => timeMs + HOUR_MS],
    ['is 18 s behind', timeMs => timeMs - 18_000],
  ])('a PRLMC clock that %s gives the samples of a clean run', async (__, getReadingTimeMs) => {
    expect(await recordSamples(getReadingTimeMs)).toEqual(await recordSamples(timeMs => timeMs));
  });

  test('a PRLMC that repeats its time and values counts as missing', async () => {
    const harness = await startRollerRecording(lotOverrides);
    const frozenTimeMs = harness.receiverTimeMs;
    harness.getReadingTimeMs = () => frozenTimeMs;

    await harness.sendEpochs(5000);

    expect(harness.recorder.store.getState().isReadingOverdue).toBe(true);
    expect((await harness.readSamples()).at(-1).stiffness).toBeNull();
  });

  test('a receiver that resends its last 10 s gives the samples of a clean run', async () => {
    async function recordWithResend(resentEpochCount) {
      const harness = await startRollerRecording(lotOverrides);
      const sendBytes = jest.spyOn(harness.peripheral, 'sendBytes');
      await harness.sendEpochs(10_000);
      for (const [bytes] of sendBytes.mock.calls.slice(0, resentEpochCount)) {
        harness.peripheral.sendBytes(bytes);
      }
      await harness.sendEpochs(5000);
      await harness.stopRecording();
      return harness.readSamples();
    }

    expect(await recordWithResend(100)).toEqual(await recordWithResend(0));
  });
});
