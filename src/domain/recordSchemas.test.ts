import {
  ASPHALT_LOT_OVERRIDES,
  COMPACTOR_SETTINGS,
  createRectangleBoundary,
  EARTHWORK_LOT_FIELDS,
  LANE_LOT_OVERRIDES,
  SITE_ORIGIN,
} from '../../dev/fixtures/recordFixtures';
import { findViolations, isRecordId } from './fieldSchemas';
import { RECORD_FIELD_SCHEMAS } from './recordSchemas';

const PROJECT = {
  ownerId: 'user',
  name: 'Ring road',
  site: '',
  client: '',
  notes: '',
  archived: false,
};
const AREA_LOT = { ...EARTHWORK_LOT_FIELDS, projectId: 'project', layerId: 'layer' };
const ASPHALT_LOT = { ...AREA_LOT, ...ASPHALT_LOT_OVERRIDES };
const LANE_LOT = { ...AREA_LOT, ...LANE_LOT_OVERRIDES };
const SPOT_TEST = {
  lotId: 'lot',
  location: SITE_ORIGIN,
  referenceValue: 80,
  rollerValue: 40,
  sessionIds: [],
};

function validateFields(collection, fields) {
  return findViolations(RECORD_FIELD_SCHEMAS[collection], fields);
}

describe('project schema', () => {
  it('accepts empty optional text', () => {
    expect(validateFields('projects', PROJECT)).toEqual({});
  });

  it.each([
    ['', { code: 'required' }],
    ['  ', { code: 'required' }],
    [undefined, { code: 'required' }],
    [7, { code: 'invalid' }],
    ['x'.repeat(81), { code: 'tooLong', max: 80 }],
  ])('refuses the name %j', (name, violation) => {
    expect(validateFields('projects', { ...PROJECT, name })).toEqual({ name: violation });
  });

  it('refuses an unknown field', () => {
    expect(validateFields('projects', { ...PROJECT, role: 'admin' })).toEqual({
      '': { code: 'invalid' },
    });
  });
});

describe('lot schema', () => {
  it.each([
    ['an earthwork lot', AREA_LOT],
    ['an asphalt lot', ASPHALT_LOT],
    ['a lane lot without a length', { ...LANE_LOT, laneLengthM: null }],
    [
      'excluded targets',
      { ...ASPHALT_LOT, targetStiffness: null, targetTempMin: null, targetTempMax: null },
    ],
  ])('accepts %s', (_, lot) => {
    expect(validateFields('lots', lot)).toEqual({});
  });

  it.each([
    ['targetStiffness', 0, AREA_LOT, { code: 'notPositive' }],
    ['targetStiffness', NaN, AREA_LOT, { code: 'notANumber' }],
    ['targetPasses', 31, AREA_LOT, { code: 'outOfRange', min: 1, max: 30 }],
    ['targetPasses', 2.5, AREA_LOT, { code: 'notAnInteger' }],
    ['targetTempMax', 100, ASPHALT_LOT, { code: 'temperatureRange' }],
    ['targetTempMin', null, ASPHALT_LOT, { code: 'required' }],
    ['laneCount', 21, LANE_LOT, { code: 'outOfRange', min: 1, max: 20 }],
    ['laneCount', null, LANE_LOT, { code: 'required' }],
    ['laneCount', 2, AREA_LOT, { code: 'invalid' }],
    ['boundary', null, AREA_LOT, { code: 'required' }],
    ['boundary', [null, 1, {}], AREA_LOT, { code: 'invalid' }],
    ['boundary', AREA_LOT.boundary.slice(0, 2), AREA_LOT, { code: 'tooFewPoints' }],
    ['boundary', createRectangleBoundary(600, 600), AREA_LOT, { code: 'areaTooLarge' }],
  ])('refuses %s = %j', (fieldName, value, lot, violation) => {
    expect(validateFields('lots', { ...lot, [fieldName]: value })).toEqual({
      [fieldName]: violation,
    });
  });

  it('reports a verification rule by its path', () => {
    const verificationRules = { ...AREA_LOT.verificationRules, minCorrelationCoefficient: 1.1 };

    expect(validateFields('lots', { ...AREA_LOT, verificationRules })).toEqual({
      'verificationRules.minCorrelationCoefficient': { code: 'outOfRange', min: 0, max: 1 },
    });
  });
});

describe('spot test schema', () => {
  it.each([SITE_ORIGIN, { laneIndex: 0, laneDistanceM: -3 }])(
    'accepts the location %j',
    location => {
      expect(validateFields('spotTests', { ...SPOT_TEST, location })).toEqual({});
    },
  );

  it('refuses a missing location', () => {
    expect(validateFields('spotTests', { ...SPOT_TEST, location: undefined })).toEqual({
      location: { code: 'required' },
    });
  });
});

describe('machine schema', () => {
  it.each(['yesterday', '2027-02-30T00:00:00.000Z', '2027-05-12T07:00:00+02:00'])(
    'refuses the timestamp %s',
    lastConnectedAt => {
      expect(validateFields('machines', { ...COMPACTOR_SETTINGS, lastConnectedAt })).toEqual({
        lastConnectedAt: { code: 'invalid' },
      });
    },
  );
});

describe('isRecordId', () => {
  it.each(['', '..', 'a/b', 'a.b', '__proto__', 'a\n', 'x'.repeat(129)])('refuses %j', id => {
    expect(isRecordId(id)).toBe(false);
  });
});
