import { getSitePosition } from '../../dev/fixtures/recordFixtures';
import { RADIANS_PER_DEGREE } from '../domain/geometry/localProjection';
import { GearTracker } from './GearTracker';

/** Moves `stepM` along each course and returns the last gear. */
function trackCourses(steps) {
  const tracker = new GearTracker();
  let eastM = 0;
  let northM = 0;
  for (const {
    courseDeg,
    stepM = 0.5,
    headingDeg = courseDeg,
    speedKmh = 4,
    gear = null,
  } of steps) {
    eastM += stepM * Math.sin(courseDeg * RADIANS_PER_DEGREE);
    northM += stepM * Math.cos(courseDeg * RADIANS_PER_DEGREE);
    tracker.addFix(
      { ...getSitePosition(eastM, northM), accuracyM: 0.02, speedKmh, headingDeg },
      speedKmh,
      gear,
    );
  }
  return tracker.getGear();
}

function createSteps(coursesDeg, fields = {}) {
  return coursesDeg.map(courseDeg => ({ courseDeg, ...fields }));
}

test('the first movement counts as forward', () => {
  expect(trackCourses(createSteps([200, 200]))).toBe('forward');
});

test('a flipped course is a reversal', () => {
  expect(trackCourses(createSteps([350, 350, 172]))).toBe('reverse');
});

test('a U-turn is no reversal', () => {
  expect(trackCourses(createSteps([0, 0, 30, 60, 90, 120, 150, 180, 180]))).toBe('forward');
});

test('course noise during a slow reversal is no U-turn', () => {
  const noisySteps = createSteps([60, 120, 170], { stepM: 0.03, speedKmh: 1 });

  expect(trackCourses([...createSteps([0, 0]), ...noisySteps, ...createSteps([180])])).toBe(
    'reverse',
  );
});

test('the course of a stationary machine is ignored', () => {
  expect(trackCourses([...createSteps([0, 0]), { courseDeg: 180, speedKmh: 0.2 }])).toBe('forward');
});

test('without a heading, the displacement shows the reversal', () => {
  expect(trackCourses(createSteps([90, 90, 90, 270], { headingDeg: null }))).toBe('reverse');
});

test('a reported gear remains valid when the machine data stops', () => {
  expect(trackCourses([...createSteps([0, 0], { gear: 'reverse' }), ...createSteps([0])])).toBe(
    'reverse',
  );
});
