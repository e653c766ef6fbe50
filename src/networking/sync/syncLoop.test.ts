import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createSyncLoop } from './syncLoop';

function createLoop(runTask) {
  const clock = new FakeClock();
  const startTimesS = [];
  const loop = createSyncLoop({
    clock,
    runTask() {
      startTimesS.push(clock.getMonotonicMs() / 1000);
      return runTask();
    },
    getIntervalMs: () => 10_000,
    onStateChange() {},
  });
  return { clock, loop, startTimesS };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, [0, 2, 6, 14, 30, 62, 122]],
  [0, [0, 1, 3, 7, 15, 31, 61, 91, 121]],
])('doubles the backoff up to its limit with a jitter of %i', async (jitter, expectedTimesS) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const { clock, loop, startTimesS } = createLoop(() => Promise.reject(new Error('offline')));

  loop.runNow();
  await clock.advanceTime(125_000);

  expect(startTimesS).toEqual(expectedTimesS);
});

test('returns to its interval after a success', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { clock, loop, startTimesS } = createLoop(
    jest.fn().mockRejectedValueOnce(new Error('offline')),
  );

  loop.runNow();
  await clock.advanceTime(25_000);

  expect(startTimesS).toEqual([0, 2, 12, 22]);
});

test('coalesces the requests during a run into one more run', async () => {
  const { loop, startTimesS } = createLoop(async () => {});

  await Promise.all([loop.runNow(), loop.runNow(), loop.runNow()]);

  expect(startTimesS).toHaveLength(2);
});
