import { ASPHALT_LOT_OVERRIDES } from '../../dev/fixtures/recordFixtures';
import { startPhoneRecording, startRollerRecording } from '../../test/support/RecordingHarness';

function getRecorderState({ recorder }) {
  return recorder.store.getState();
}

test('a sample does not notify the subscribers of the recorder state', async () => {
  const harness = await startRollerRecording();
  const listener = jest.fn();
  harness.recorder.store.subscribe(listener);
  harness.connection.store.subscribe(listener);

  await harness.sendEpochs(5000);

  expect(listener).not.toHaveBeenCalled();
});

test('live values continue during a pause', async () => {
  const harness = await startRollerRecording();
  harness.recorder.pauseRecording();

  await harness.sendEpochs(100, { stiffness: 61 });

  expect(harness.recorder.liveStore.getState().sample.stiffness).toBe(61);
});

describe('position status', () => {
  test.each([
    [10_000, 'good'],
    [10_100, 'lost'],
  ])('after %d ms without a fix it is %s', async (durationMs, positionStatus) => {
    const harness = await startRollerRecording();

    await harness.sendEpochs(durationMs, { lat: null });

    expect(getRecorderState(harness)).toMatchObject({ positionStatus });
  });

  test('poor fixes are not a GPS loss', async () => {
    const harness = await startRollerRecording();

    await harness.sendEpochs(15_000, { accuracyM: 9 });

    expect(getRecorderState(harness).positionStatus).toBe('poorAccuracy');
  });

  test('without a receiver, missing fixes are a GPS loss and no link loss', async () => {
    const harness = await startPhoneRecording();

    await harness.advanceTime(11_000);

    expect(getRecorderState(harness)).toMatchObject({
      positionStatus: 'lost',
      recording: { pauseReason: null },
    });
  });
});

describe('warnings', () => {
  test.each([
    [{ speedKmh: 6.1 }, ['tooFast']],
    [{ speedKmh: 6 }, []],
    [{ jumpPct: 21 }, ['drumJump']],
    [{ jumpPct: 20 }, []],
    [{ tempC: 99 }, ['coldAsphalt']],
    [{ tempC: 100 }, []],
    [{ tempC: 60, speedKmh: 9, vibMode: 'static' }, []],
    [{ tempC: 60, speedKmh: 9, jumpPct: 50 }, ['drumJump', 'coldAsphalt', 'tooFast']],
  ])('%j on asphalt gives %j', async (fields, expectedWarnings) => {
    const harness = await startRollerRecording(ASPHALT_LOT_OVERRIDES);

    await harness.sendEpochs(2100, fields);

    expect(getRecorderState(harness).warnings).toEqual(expectedWarnings);
  });

  test('an interrupted condition restarts the 2 s delay', async () => {
    const harness = await startRollerRecording();

    await harness.sendEpochs(1900, { jumpPct: 50 });
    await harness.sendEpochs(100);
    await harness.sendEpochs(1900, { jumpPct: 50 });

    expect(getRecorderState(harness).warnings).toEqual([]);
  });

  test('a pause clears them', async () => {
    const harness = await startRollerRecording();
    await harness.sendEpochs(3000, { jumpPct: 50 });

    harness.recorder.pauseRecording();

    expect(getRecorderState(harness).warnings).toEqual([]);
  });

  test.each([
    ['2 % on soil', {}, 51, ['noFurtherGain']],
    ['10 % on soil', {}, 55, []],
    ['2 % on asphalt', ASPHALT_LOT_OVERRIDES, 51, []],
  ])('a gain of %s', async (_, lotOverrides, stiffness, expectedWarnings) => {
    const harness = await startRollerRecording(lotOverrides);
    await harness.sendEpochs(10_000, { stiffness: 50 });

    await harness.sendEpochs(5000, { stiffness, gear: 'reverse' });

    expect(getRecorderState(harness).warnings).toEqual(expectedWarnings);
  });
});
