import { createLocalProjection, RADIANS_PER_DEGREE } from './localProjection';
import { calculateDistance } from './polygon';

const ORIGINS = [
  { lat: 48.2, lng: 11.4 },
  { lat: -33.9, lng: -70.7 },
  { lat: 0, lng: 32.5 },
  { lat: 69.6, lng: 18.9 },
  { lat: -16.8, lng: 179.999 },
];

function convertToEarthCentered({ lat, lng }) {
  const [latRad, lngRad] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  const eccentricitySquared = 0.00669437999014;
  const radiusM = 6_378_137 / Math.sqrt(1 - eccentricitySquared * Math.sin(latRad) ** 2);
  return [
    radiusM * Math.cos(latRad) * Math.cos(lngRad),
    radiusM * Math.cos(latRad) * Math.sin(lngRad),
    radiusM * (1 - eccentricitySquared) * Math.sin(latRad),
  ];
}

function calculateChordM(first, second) {
  const end = convertToEarthCentered(second);
  return Math.hypot(...convertToEarthCentered(first).map((value, index) => value - end[index]));
}

describe.each(ORIGINS)('projection at $lat, $lng', origin => {
  const { projectPosition, unprojectPoint } = createLocalProjection(origin);

  it.each([
    [
      { x: 0, y: 0 },
      { x: 12_000, y: 16_000 },
    ],
    [
      { x: 19_900, y: 0 },
      { x: 20_000, y: 0 },
    ],
    [
      { x: -14_000, y: -14_000 },
      { x: -14_000, y: -13_900 },
    ],
  ])('keeps the length from %j to %j', (start, end) => {
    const chordM = calculateChordM(unprojectPoint(start), unprojectPoint(end));
    expect(Math.abs(chordM / calculateDistance(start, end) - 1)).toBeLessThan(0.0001);
  });

  it('inverts a projection within a millimetre', () => {
    const point = { x: 14_000, y: -14_000 };
    expect(calculateDistance(projectPosition(unprojectPoint(point)), point)).toBeLessThan(0.001);
  });
});

it('wraps the longitude at the antimeridian', () => {
  const { unprojectPoint } = createLocalProjection({ lat: 0, lng: 179.999 });
  expect(unprojectPoint({ x: 222.64, y: 0 }).lng).toBeCloseTo(-179.999, 6);
});
