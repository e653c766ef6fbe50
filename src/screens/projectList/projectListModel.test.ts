import { createTestLocalization } from '../../../dev/fixtures/localizationFixtures';
import { seedLayer, seedLot, seedProject } from '../../../dev/fixtures/recordFixtures';
import { seedSessionRecord } from '../../../dev/fixtures/sessionFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import {
  findLastRecordedLot,
  formatLastActivity,
  groupRows,
  listProjectItems,
  searchProjectItems,
} from './projectListModel';

test('only a lot whose sessions are all completed counts as completed', () => {
  const storage = openTestStorage();
  const layer = seedLayer(storage);
  for (const states of [[], ['completed'], ['completed', 'paused']]) {
    const lot = seedLot(storage, {}, layer);
    states.forEach(state => seedSessionRecord(storage, lot, { state }));
  }

  expect(listProjectItems(storage.repository)).toMatchObject([
    { lotCount: 3, completedLotCount: 1 },
  ]);
});

test.each([
  ['SUDSTRASSE', 1],
  [' county  junction ', 1],
  ['', 1],
  ['county airport', 0],
  ['.*', 0],
])('the query "%s" matches %d of one project', (query, expected) => {
  const storage = openTestStorage();
  seedProject(storage, { name: 'Südstraße', site: 'Junction 4', client: 'County' });

  expect(searchProjectItems(listProjectItems(storage.repository), query)).toHaveLength(expected);
});

test('the last row holds the remaining items', () => {
  expect(groupRows(['a', 'b', 'c'], 2)).toEqual([['a', 'b'], ['c']]);
});

test.each([
  ['this installation', 'own', false, true],
  ['another installation', 'other', false, false],
  ['an archived project', 'own', true, false],
])(
  'findLastRecordedLot handles a session of %s',
  (_description, installationId, archived, isExpected) => {
    const storage = openTestStorage();
    const lot = seedLot(storage);
    seedSessionRecord(storage, lot, { installationId });
    storage.repository.updateRecord('projects', lot.projectId, { archived });

    expect(findLastRecordedLot(storage.repository, 'own')).toBe(isExpected ? lot : undefined);
  },
);

test.each([
  [new Date(2027, 0, 8, 0, 5), /^Today, /],
  [new Date(2027, 0, 7, 23, 55), /^Yesterday$/],
  [new Date(2027, 0, 2), /^6 days ago$/],
  [new Date(2027, 0, 1), /2027/],
  [new Date(2027, 0, 9), /2027/],
])('shortly after midnight on 8 January, an activity at %p matches %p', (date, expected) => {
  const item = { status: 'completed', lastActivityAt: date.toISOString() };
  const nowMs = new Date(2027, 0, 8, 0, 10).getTime();

  expect(formatLastActivity(item, nowMs, createTestLocalization())).toMatch(expected);
});
