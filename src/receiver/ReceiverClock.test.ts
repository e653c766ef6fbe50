import { FakeClock } from '../../dev/fakes/FakeClock';
import { ReceiverClock, WEEK_ROLLOVER_MS } from './ReceiverClock';

const DATE_MS = Date.UTC(2027, 4, 12);
const NEXT_DATE_MS = Date.UTC(2027, 4, 13);
const NOON_MS = 43_200_000;
const BEFORE_MIDNIGHT_MS = 86_399_900;

function createReceiverClock(phoneTimeMs) {
  return new ReceiverClock(new FakeClock(phoneTimeMs));
}

test('without a date, the time is on the day nearest to the phone time', () => {
  expect(createReceiverClock(DATE_MS + BEFORE_MIDNIGHT_MS).getUnixTimeMs(100)).toBe(
    NEXT_DATE_MS + 100,
  );
});

test('a date that changes late at midnight does not repeat the day', () => {
  const clock = createReceiverClock(DATE_MS + BEFORE_MIDNIGHT_MS);
  clock.setDate(DATE_MS, BEFORE_MIDNIGHT_MS);

  clock.setDate(DATE_MS, 0);

  expect(clock.getUnixTimeMs(0)).toBe(NEXT_DATE_MS);
});

test.each([1, 2])('%d missed week rollovers are corrected', rolloverCount => {
  const clock = createReceiverClock(DATE_MS);

  clock.setDate(DATE_MS - rolloverCount * WEEK_ROLLOVER_MS, NOON_MS);

  expect(clock.getUnixTimeMs(NOON_MS)).toBe(DATE_MS + NOON_MS);
});

test.each([1970, 2031])('the receiver date takes precedence over a phone date in %d', year => {
  const clock = createReceiverClock(Date.UTC(year, 0));

  clock.setDate(DATE_MS, NOON_MS);

  expect(clock.getUnixTimeMs(NOON_MS)).toBe(DATE_MS + NOON_MS);
});

test.each([
  [1, DATE_MS],
  [2, NEXT_DATE_MS],
])('a change of the date needs two sentences (%d sent)', (sentenceCount, expectedDateMs) => {
  const clock = createReceiverClock(DATE_MS);
  clock.setDate(DATE_MS, NOON_MS);

  for (let sentenceIndex = 0; sentenceIndex < sentenceCount; sentenceIndex++) {
    clock.setDate(NEXT_DATE_MS, NOON_MS);
  }

  expect(clock.getUnixTimeMs(NOON_MS)).toBe(expectedDateMs + NOON_MS);
});
