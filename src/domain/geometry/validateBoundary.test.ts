import { createRectangleBoundary, getSitePosition } from '../../../dev/fixtures/recordFixtures';
import { calculateBoundaryArea, validateBoundary } from './validateBoundary';

/** `path` lists metres east and north, as in "0,0 10,0 10,10". */
function parseBoundary(path) {
  return path.split(' ').map(pair => getSitePosition(...pair.split(',').map(Number)));
}

function createCircle(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    return getSitePosition(200 * Math.cos(angleRad), 200 * Math.sin(angleRad));
  });
}

describe('validateBoundary', () => {
  it.each([
    ['a triangle', parseBoundary('0,0 10,0 0,10')],
    ['a concave polygon', parseBoundary('0,0 20,0 20,5 5,5 5,20 0,20')],
    ['a closed ring with a repeated corner', parseBoundary('0,0 10,0 10,0 10,10 0,10 0,0')],
    ['points along a straight edge', parseBoundary('0,0 0,5 0,10 0,15 10,15')],
    ['the largest area', createRectangleBoundary(500, 500)],
    ['the largest extent', createRectangleBoundary(4, 19_999)],
    [
      'a T shape whose bounds have a diagonal above the largest extent',
      parseBoundary('0,0 16000,0 16000,9 8002,9 8002,16000 7998,16000 7998,9 0,9'),
    ],
    ['2,000 points', createCircle(2000)],
  ])('accepts %s', (_name, boundary) => {
    expect(validateBoundary(boundary)).toBeNull();
  });

  it.each([
    ['no point', [], 'tooFewPoints'],
    ['two distinct points', parseBoundary('0,0 10,0 10,0'), 'tooFewPoints'],
    ['2,001 points', createCircle(2001), 'tooManyPoints'],
    ['a latitude of 91', [{ lat: 91, lng: 0 }], 'invalidCoordinate'],
    ['a NaN longitude', [{ lat: 0, lng: NaN }], 'invalidCoordinate'],
    ['crossing edges', parseBoundary('0,0 10,10 10,0 0,10'), 'selfIntersection'],
    [
      'a vertex that is visited twice',
      parseBoundary('0,0 5,5 10,0 10,10 5,5 0,10'),
      'selfIntersection',
    ],
    ['collinear points', parseBoundary('0,0 100,0 200,0'), 'zeroArea'],
    ['an area above the limit', createRectangleBoundary(501, 500), 'areaTooLarge'],
    ['an extent above the limit', createRectangleBoundary(4, 20_010), 'extentTooLarge'],
    [
      'a corner at 0° N, 0° E',
      [...parseBoundary('0,0 10,0'), { lat: 0, lng: 0 }],
      'extentTooLarge',
    ],
  ])('refuses %s', (_name, boundary, expectedProblem) => {
    expect(validateBoundary(boundary)).toBe(expectedProblem);
  });
});

it('calculates the area of a boundary in either winding order', () => {
  const boundary = createRectangleBoundary(6, 20);
  expect(calculateBoundaryArea(boundary)).toBeCloseTo(120, 1);
  expect(calculateBoundaryArea(boundary.reverse())).toBeCloseTo(120, 1);
});
