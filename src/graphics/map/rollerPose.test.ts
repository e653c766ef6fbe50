import {
  COMPACTOR_SETTINGS,
  EARTHWORK_LOT_FIELDS,
  LANE_LOT_OVERRIDES,
  SITE_ORIGIN,
} from '../../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE } from '../../../dev/fixtures/sessionFixtures';
import { createLotGeometry } from '../../domain/grid/lotGeometry';
import { getRollerPose } from './rollerPose';

const MACHINE = { ...COMPACTOR_SETTINGS, antennaOffsetM: 2 };
const AREA_GEOMETRY = createLotGeometry(EARTHWORK_LOT_FIELDS);

test.each([
  ['forward', 90],
  ['reverse', 270],
])('an east-facing machine in %s gear has its drum east of the antenna', (gear, headingDeg) => {
  const sample = { ...BASE_SAMPLE, ...SITE_ORIGIN, gear, headingDeg };
  expect(getRollerPose(sample, MACHINE, AREA_GEOMETRY)).toMatchObject({
    point: { x: expect.closeTo(2), y: expect.closeTo(0) },
    headingDeg: 90,
  });
});

test('returns null without a position on an area lot', () => {
  expect(getRollerPose(BASE_SAMPLE, MACHINE, AREA_GEOMETRY)).toBeNull();
});

test('centres the roller in its lane', () => {
  const sample = { ...BASE_SAMPLE, laneIndex: 1, laneDistanceM: 7 };
  expect(getRollerPose(sample, MACHINE, createLotGeometry(LANE_LOT_OVERRIDES)).point).toEqual({
    x: 2.25,
    y: 7,
  });
});
