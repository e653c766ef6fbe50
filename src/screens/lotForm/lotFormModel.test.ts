import {
  ASPHALT_LAYER_OVERRIDES,
  ASPHALT_LOT_OVERRIDES,
  EARTHWORK_LOT_FIELDS,
  seedLayer,
} from '../../../dev/fixtures/recordFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import {
  convertToDraft,
  convertToFormValues,
  createLotDraft,
  validateLotForm,
} from './lotFormModel';

const ASPHALT_DRAFT = {
  ...EARTHWORK_LOT_FIELDS,
  ...ASPHALT_LOT_OVERRIDES,
  projectId: 'project',
  layerId: 'layer',
};
const ASPHALT_VALUES = convertToFormValues(ASPHALT_DRAFT, 'asphalt', false);
const NULL_TARGETS = { targetStiffness: null, targetTempMin: null, targetTempMax: null };

test('a new lot on asphalt has a tandem roller', () => {
  const storage = openTestStorage();
  const layer = seedLayer(storage, ASPHALT_LAYER_OVERRIDES);

  expect(createLotDraft(storage.repository, layer).machineType).toBe('tandem');
});

test('a new lot has the unit of the last machine that measures stiffness', () => {
  const storage = openTestStorage();
  ['HMV', 'MN/m²', null].forEach((stiffnessUnit, index) =>
    storage.repository.createRecord('machines', {
      stiffnessUnit,
      lastConnectedAt: new Date(index).toISOString(),
    }),
  );

  expect(createLotDraft(storage.repository, seedLayer(storage)).stiffnessUnit).toBe('MN/m²');
});

test.each([true, false])('null targets are judged only on a new lot (isNew %s)', isNew => {
  expect(
    convertToFormValues({ ...ASPHALT_DRAFT, ...NULL_TARGETS }, 'asphalt', isNew),
  ).toMatchObject({
    isStiffnessJudged: isNew,
    isTemperatureJudged: isNew,
  });
});

test('unchanged form values convert back to the same draft', () => {
  expect(convertToDraft(ASPHALT_VALUES, 'asphalt')).toEqual(ASPHALT_DRAFT);
});

test.each([
  ['tandem', 'earthwork'],
  ['compactor', 'asphalt'],
])('a %s on %s stores no temperature target', (machineType, layerKind) => {
  expect(convertToDraft({ ...ASPHALT_VALUES, machineType }, layerKind)).toMatchObject({
    targetTempMin: null,
    targetTempMax: null,
  });
});

test.each([
  [{ targetStiffness: null }, 'targetStiffness', 'required'],
  [{ targetStiffness: 0 }, 'targetStiffness', 'notPositive'],
  [{ targetPasses: 31 }, 'targetPasses', 'outOfRange'],
  [{ targetTempMin: 160 }, 'targetTempMax', 'temperatureRange'],
  [{ boundary: null }, 'boundary', 'tooFewPoints'],
  [{ mode: 'lane', laneCount: 21, laneWidthM: 2 }, 'laneCount', 'outOfRange'],
])('%j gives %s the violation %s', (changes, name, code) => {
  expect(validateLotForm({ ...ASPHALT_VALUES, ...changes }, 'asphalt')).toEqual({
    [name]: expect.objectContaining({ code }),
  });
});

test('an invalid value in a hidden field is no violation', () => {
  const hiddenValues = { laneCount: NaN, isStiffnessJudged: false, targetStiffness: NaN };

  expect(validateLotForm({ ...ASPHALT_VALUES, ...hiddenValues }, 'asphalt')).toEqual({});
});
