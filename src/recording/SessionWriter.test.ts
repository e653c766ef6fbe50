import { LANE_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import {
  CELLS_PER_METRE,
  RecordingHarness,
  startPhoneRecording,
  startRollerRecording,
} from '../../test/support/RecordingHarness';

const NO_FIX = { lat: null, lng: null };

function getLaneDistanceM({ recorder }) {
  return recorder.liveStore.getState().laneDistanceM;
}

describe('area lots', () => {
  test.each([
    [4.99, 10],
    [5.01, 0],
  ])('ten fixes with an accuracy of %d m give %d samples', async (accuracyM, sampleCount) => {
    const harness = await startRollerRecording();

    await harness.sendEpochs(1000, { accuracyM });

    expect(await harness.stopRecording()).toMatchObject({ sampleCount });
  });

  test('samples outside the boundary are stored and cover no cell', async () => {
    const harness = await startRollerRecording();
    harness.northM = -50;

    await harness.sendEpochs(2000);

    expect(await harness.stopRecording()).toMatchObject({ sampleCount: 20, coveredCellCount: 0 });
  });

  test('the GPS of the phone records passes and speed', async () => {
    const harness = await startPhoneRecording();

    await harness.emitPhoneFixes(11);

    expect(await harness.stopRecording()).toMatchObject({
      coveredCellCount: 10 * CELLS_PER_METRE,
      speedKmh: { max: 3.6 },
      stiffness: null,
    });
  });
});

describe('lane lots', () => {
  test.each([
    ['missing', NO_FIX],
    ['poor', { accuracyM: 20 }],
  ])('a %s fix gives a sample without a position', async (_, fields) => {
    const harness = await startRollerRecording(LANE_LOT_OVERRIDES);

    await harness.sendEpochs(100, fields);
    await harness.stopRecording();

    expect(await harness.readSamples()).toMatchObject([{ ...NO_FIX, stiffness: 50, laneIndex: 0 }]);
  });

  test('the distance is speed × time, signed by the gear', async () => {
    const harness = await startRollerRecording(LANE_LOT_OVERRIDES);

    await harness.sendEpochs(2000, NO_FIX);
    await harness.sendEpochs(5000, { ...NO_FIX, gear: 'reverse' });

    expect(getLaneDistanceM(harness)).toBeCloseTo(-3);
  });

  test('the distance carries over a lane change', async () => {
    const harness = await startRollerRecording(LANE_LOT_OVERRIDES);
    await harness.sendEpochs(3000);

    harness.recorder.selectLane(1);
    await harness.sendEpochs(100);
    await harness.stopRecording();

    expect((await harness.readSamples()).at(-1)).toMatchObject({ laneIndex: 1, laneDistanceM: 3 });
  });

  test('a correction of the distance covers no segment', async () => {
    const harness = await startRollerRecording(LANE_LOT_OVERRIDES);
    await harness.sendEpochs(2200);

    harness.recorder.setLaneDistance(3);
    await harness.sendEpochs(2200);

    expect(await harness.stopRecording()).toMatchObject({ coveredCellCount: 8 });
  });

  test('a lane and a distance that are set before the start apply to the session', async () => {
    const harness = new RecordingHarness(LANE_LOT_OVERRIDES);
    await harness.connectRoller();
    harness.recorder.selectLane(3);
    harness.recorder.setLaneDistance(12);

    await harness.recorder.startRecording(harness.lot.id);
    await harness.sendEpochs(100);
    await harness.stopRecording();

    expect(await harness.readSamples()).toMatchObject([{ laneIndex: 3, laneDistanceM: 12 }]);
  });

  test.each([
    ['a pause', harness => harness.recorder.pauseRecording()],
    ['a link loss', harness => harness.peripheral.dropLink()],
    ['a gap in the sample times', harness => (harness.receiverTimeMs += 60_000)],
  ])('the driver is prompted for the distance after %s', async (_, interruptRecording) => {
    const harness = await startRollerRecording(LANE_LOT_OVERRIDES);
    await harness.sendEpochs(100);
    harness.recorder.confirmLaneDistance();

    interruptRecording(harness);
    await harness.sendEpochs(100);

    expect(harness.recorder.store.getState().isLaneDistanceUnconfirmed).toBe(true);
  });

  test('without machine data, a detected reversal signs the distance', async () => {
    const harness = await startPhoneRecording(LANE_LOT_OVERRIDES);

    await harness.emitPhoneFixes(10);
    await harness.emitPhoneFixes(4, { headingDeg: 180 });

    expect(getLaneDistanceM(harness)).toBeCloseTo(6);
  });

  test('flipDirection makes the first movement count as reverse', async () => {
    const harness = await startPhoneRecording(LANE_LOT_OVERRIDES);

    harness.recorder.flipDirection();
    await harness.emitPhoneFixes(6);

    expect(getLaneDistanceM(harness)).toBeCloseTo(-5);
  });

  test('selectLane refuses a lane that the lot does not have', async () => {
    const { recorder } = await startRollerRecording(LANE_LOT_OVERRIDES);

    expect(() => recorder.selectLane(7)).toThrow('laneIndex must be in 0..3, received 7');
  });
});
