import { generatePasses, seedSession } from '../../../dev/fixtures/sessionFixtures';
import { CompactionHarness } from '../../../test/support/CompactionHarness';

const PASS_COUNT = 100;
const PASS_SAMPLE_COUNT = 82;

async function openReplay(passCount = PASS_COUNT) {
  const harness = new CompactionHarness();
  const samples = generatePasses(harness.lot, Array(passCount).fill({}));
  const session = await seedSession(harness.storage, harness.lot, samples);
  const replay = await harness.storage.compactionService.openReplay(harness.lot.id);
  function seekPassEnd(passNumber) {
    return replay.seekTime(
      replay.getElapsedS(samples[passNumber * PASS_SAMPLE_COUNT - 1].timestampMs),
    );
  }
  return { harness, samples, session, replay, seekPassEnd };
}

it('omits the gaps from the timeline', async () => {
  const { replay } = await openReplay(3);
  expect(replay.durationS).toBeCloseTo(3 * (PASS_SAMPLE_COUNT - 1) * 0.2, 1);
});

it('gives each of several concurrent seeks, forward and back, the state at its time', async () => {
  const { seekPassEnd } = await openReplay();
  const passNumbers = [70, 2, 3, 99, 41, 40];
  const frames = await Promise.all(passNumbers.map(seekPassEnd));
  expect(frames.map(frame => frame.compaction.summary)).toMatchObject(
    passNumbers.map(passNumber => ({
      sampleCount: passNumber * PASS_SAMPLE_COUNT,
      cellCountByPassCount: { [passNumber]: 120 },
    })),
  );
});

it('ends with the summary of the lot', async () => {
  const { harness, replay } = await openReplay();
  const frame = await replay.seekTime(replay.durationS + 10);
  expect(frame.compaction.summary).toEqual((await harness.loadResult()).summary);
});

it('gives the latest sample with its session', async () => {
  const { samples, session, replay } = await openReplay(1);
  const { position } = await replay.seekTime(1.1);
  expect(position).toMatchObject({ session, sample: { timestampMs: samples[5].timestampMs } });
});

it('has no position on a lot without samples', async () => {
  const { replay } = await openReplay(0);
  expect((await replay.seekTime(0)).position).toBeNull();
});
