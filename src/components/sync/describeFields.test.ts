import { COMPACTOR_SETTINGS, seedLot, SITE_ORIGIN } from '../../../dev/fixtures/recordFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import { createI18n } from '../../i18n/createI18n';
import { createFormatter } from '../../i18n/formatter';
import { describeFields } from './describeFields';

const UNDESCRIBED_FIELD_NAMES = [
  'id',
  'createdAt',
  'updatedAt',
  'ownerId',
  'projectId',
  'dataSource',
  'verificationRules',
];

const storage = openTestStorage();
const { repository } = storage;
const lot = seedLot(storage);
const layer = repository.getRecord('layers', lot.layerId);
const context = {
  t: createI18n('en').t,
  formatter: createFormatter({ language: 'en', unitSystem: 'us', systemLocaleTag: 'en-US' }),
  repository,
};

test.each([
  ['project', repository.getRecord('projects', lot.projectId)],
  ['layer', layer],
  ['lot', lot],
  ['machine', COMPACTOR_SETTINGS],
  ['spot test', { location: SITE_ORIGIN, referenceValue: 80, rollerValue: 40 }],
  ['training run', { softSpotLocations: [], estimatedPassCount: 3, isEstimatedReady: null }],
  ['session exclusion', { reason: 'Wrong lot' }],
])('describes each editable field of a %s', (_, record) => {
  const expectedNames = Object.keys({ ...record, ...record.verificationRules }).filter(
    name => !UNDESCRIBED_FIELD_NAMES.includes(name),
  );

  const fieldNames = describeFields(record, context).map(({ fieldName }) => fieldName);

  expect(fieldNames.sort()).toEqual(expectedNames.sort());
});

test('formats a value in the units of the user', () => {
  expect(describeFields(layer, context)).toContainEqual(
    expect.objectContaining({ label: 'Thickness', text: '11.81\u00A0in' }),
  );
});
