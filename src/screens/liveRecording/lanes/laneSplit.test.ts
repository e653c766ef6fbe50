import { planLaneSplit } from './laneSplit';

test.each([
  [3, 1.5, { laneCount: 4, laneWidthM: 1.5 }],
  [3.75, 1.68, { laneCount: 6, laneWidthM: 1.25 }],
  [4.2, 1.4, { laneCount: 6, laneWidthM: 1.4 }],
])('splits two lanes of %d m for a drum of %d m', (laneWidthM, drumWidthM, expectedLayout) => {
  expect(planLaneSplit({ laneCount: 2, laneWidthM }, drumWidthM).layout).toEqual(expectedLayout);
});

test('returns null when the drum covers a lane', () => {
  expect(planLaneSplit({ laneCount: 2, laneWidthM: 1.5 }, 1.5)).toBeNull();
});
