import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import {
  COMPACTOR_SETTINGS,
  getSitePosition,
  LANE_LOT_OVERRIDES,
  seedLot,
} from '../../../dev/fixtures/recordFixtures';
import { COMPLIANT_PASSES } from '../../../dev/fixtures/resultFixtures';
import { BASE_SAMPLE, generatePasses, seedSession } from '../../../dev/fixtures/sessionFixtures';
import { openTestStorage } from '../../../dev/fixtures/storageFixtures';
import { seedCompliantLot, SPECIAL_CHARACTER_NAME } from '../../../test/support/reportContent';
import { loadReportInputs } from '../reportInputs';
import { shareExport } from './shareExport';

let platform;
let storage;

beforeEach(() => {
  platform = createFakePlatform();
  storage = openTestStorage(platform);
});

async function exportText(format, lot, controls) {
  await shareExport(format, await loadReportInputs(storage, lot.id), {
    platform,
    storage,
    ...controls,
  });
  return strFromU8(platform.shareSheet.sharedFiles.at(-1).bytes);
}

async function exportRows(lot) {
  return Papa.parse(await exportText('csv', lot), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

async function exportFeatures(lotOverrides, passes) {
  const lot = seedLot(storage, lotOverrides);
  await seedSession(storage, lot, generatePasses(lot, passes));
  return JSON.parse(await exportText('geojson', lot)).features;
}

function listExportFiles() {
  return platform.fileSystem.listEntryNames(`${storage.accountDirectory}/exports`);
}

describe('CSV', () => {
  test('a row has the values of its sample, and an empty field for null', async () => {
    const lot = seedLot(storage);
    await seedSession(storage, lot, [
      {
        ...BASE_SAMPLE,
        isSegmentStart: true,
        lat: -33.5,
        lng: 0.0000001,
        accuracyM: 0.03,
        headingDeg: 12.3,
      },
    ]);

    expect((await exportText('csv', lot)).trim().split('\r\n')).toEqual([
      'session_number,session_excluded,machine,stiffness_unit,time_utc,segment_start,latitude,longitude,accuracy_m,heading_deg,lane_number,lane_distance_m,speed_kmh,gear,vibration_mode,stiffness,frequency_hz,amplitude_mm,jump_pct,temperature_c',
      '1,false,Compactor 1,CMV,2027-05-12T05:00:00.000Z,true,-33.50000000,0.00000010,0.03,12.3,,,4.5,forward,vibration,50,30,1.2,0,',
    ]);
  });

  test('the samples of an excluded session are marked', async () => {
    const lot = await seedCompliantLot(storage);
    const { id, sampleCount } = await seedSession(storage, lot, generatePasses(lot, [{}]));
    storage.repository.createRecord('sessionExclusions', {
      lotId: lot.id,
      sessionId: id,
      reason: 'Wrong lot',
    });

    expect((await exportRows(lot)).filter(row => row.session_excluded === 'true')).toHaveLength(
      sampleCount,
    );
  });

  test.each([
    [SPECIAL_CHARACTER_NAME, SPECIAL_CHARACTER_NAME],
    ['Roller 1, left', 'Roller 1, left'],
    ['=1+1', "'=1+1"],
    [' +1', "' +1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['a;=1+1;', "a;'=1+1;"],
    ['=1\n=2', "'=1\n'=2"],
  ])('the machine name %j is written as %j', async (name, expected) => {
    const lot = seedLot(storage);
    await seedSession(storage, lot, generatePasses(lot, [{}]), { ...COMPACTOR_SETTINGS, name });

    expect((await exportRows(lot))[0].machine).toBe(expected);
  });
});

describe('GeoJSON', () => {
  test('a cell is a closed counter-clockwise ring of longitude and latitude', async () => {
    const [{ geometry }] = await exportFeatures({}, COMPLIANT_PASSES);

    const expectedRing = [
      [0, 0],
      [0.5, 0],
      [0.5, 0.5],
      [0, 0.5],
      [0, 0],
    ]
      .map(([eastM, northM]) => getSitePosition(eastM, northM))
      .map(({ lat, lng }) => [expect.closeTo(lng, 7), expect.closeTo(lat, 7)]);
    expect(geometry).toEqual({ type: 'Polygon', coordinates: [expectedRing] });
  });

  test('a cell has its values, and null for what was not measured', async () => {
    const [{ properties }] = await exportFeatures({}, COMPLIANT_PASSES);

    expect(properties).toEqual({
      area_m2: 0.25,
      on_target: true,
      passes: 3,
      first_stiffness: 40,
      last_stiffness: 50,
      stiffness_unit: 'CMV',
      stiffness_change_pct: 25,
      last_pass_change_pct: 2.041,
      judged_temperature_c: null,
      last_temperature_c: null,
      mean_speed_kmh: 4.5,
    });
  });

  test('only compliant cells are on target', async () => {
    const features = await exportFeatures({}, [...COMPLIANT_PASSES, { stripIndex: 1 }]);

    expect([
      features.filter(feature => feature.properties.on_target).length,
      features.length,
    ]).toEqual([120, 240]);
  });

  test('a lane cell has a lane number and a distance instead of a geometry', async () => {
    const [feature] = await exportFeatures(LANE_LOT_OVERRIDES, [{ stripIndex: 1 }]);

    expect(feature).toMatchObject({
      geometry: null,
      properties: { lane_number: 2, lane_distance_m: 0.25 },
    });
  });

  test('a lot without cells is an empty collection', async () => {
    expect(await exportFeatures({}, [])).toEqual([]);
  });
});

describe.each(['csv', 'geojson'])('the %s file', format => {
  test('is complete at a progress of 1', async () => {
    const onProgress = jest.fn();

    await exportText(format, await seedCompliantLot(storage), { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('is removed after sharing, with the file of an interrupted export', async () => {
    await platform.fileSystem.appendBytes(
      `${storage.accountDirectory}/exports/partial`,
      Uint8Array.of(1),
    );

    await exportText(format, await seedCompliantLot(storage));

    expect(await listExportFiles()).toEqual([]);
  });

  test('is removed when the disk is full', async () => {
    const lot = await seedCompliantLot(storage);
    platform.fileSystem.freeByteCount = 1000;

    await expect(exportText(format, lot)).rejects.toThrow('ENOSPC');
    expect(await listExportFiles()).toEqual([]);
  });

  test('is not shared after an abort', async () => {
    const controller = new AbortController();
    const controls = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(exportText(format, await seedCompliantLot(storage), controls)).rejects.toThrow(
      'aborted',
    );
    expect(platform.shareSheet.sharedFiles).toEqual([]);
  });
});
