import { strFromU8, strToU8 } from 'fflate';
import { encodeSentence } from '../../dev/simulator/nmeaEncoder';
import { parseSentence } from './parseSentence';

const GGA = 'GPGGA,123456.78,3330.0000,S,07015.0000,W,4,12,2.0,10.0,M,4.0,M,,';
const RMC = 'GLRMC,123456.78,A,3330.0000,S,07015.0000,W,2.5,37.0,140926,,,D';
const PRLMC = 'PRLMC,123456.78,O,R,4.20,51.5,40.0,0.60,3,128.5';

/** Replaces the fields at the indices in `replacements`. */
function parseBody(body, replacements = {}) {
  const fields = Object.assign(body.split(','), replacements);
  return parseSentence(strFromU8(strToU8(encodeSentence(fields.join(',')).trim()), true));
}

describe('framing', () => {
  const line = encodeSentence(GGA).trim();

  test.each([
    ['a wrong checksum', line.replace('3330', '3331')],
    ['no checksum', line.slice(0, -3)],
    ['text after the checksum', `${line},`],
    ['a missing field', encodeSentence(PRLMC.replace('4.20,', '')).trim()],
  ])('a sentence with %s is damaged', (_, text) => {
    expect(parseSentence(text)).toBeNull();
  });

  test.each(['GPGSV,1,1,00', 'PGRMC,A,218.8,100', 'GPconstructor', ''])('"%s" is ignored', body => {
    expect(parseBody(body)).toEqual({ type: 'ignored' });
  });
});

describe('GGA', () => {
  test('south and west are negative', () => {
    expect(parseBody(GGA)).toMatchObject({
      timeOfDayMs: 45_296_780,
      position: { lat: -33.5, lng: -70.25 },
    });
  });

  test.each([
    ['1', 5],
    ['2', 2],
    ['4', 0.04],
    ['5', 0.6],
    ['9', 2],
  ])('quality %s with HDOP 2 is accurate to %d m', (quality, accuracyM) => {
    expect(parseBody(GGA, { 6: quality })).toMatchObject({ accuracyM });
  });

  test.each([
    { 6: '0' },
    { 6: '6' },
    { 2: '' },
    { 2: '9100.0' },
    { 2: '3360.0' },
    { 3: 'X' },
    { 4: '18100.0' },
    { 4: '07015.0x' },
  ])('the fields %j give no position', replacements => {
    expect(parseBody(GGA, replacements).position).toBeNull();
  });
});

describe('RMC', () => {
  test('has speed in km/h, course and date', () => {
    expect(parseBody(RMC)).toMatchObject({
      speedKmh: 4.63,
      headingDeg: 37,
      dateMs: Date.UTC(2026, 8, 14),
    });
  });

  test('an empty speed and course are null', () => {
    expect(parseBody(RMC, { 7: '', 8: '' })).toMatchObject({ speedKmh: null, headingDeg: null });
  });

  test.each([{ 2: 'V' }, { 12: 'E' }])('the fields %j give no position', replacements => {
    expect(parseBody(RMC, replacements).position).toBeNull();
  });
});

test.each([
  ['3,4', 5],
  [',', null],
  ['0.0,0.0', null],
])('GST errors "%s" give the accuracy %s', (errors, accuracyM) => {
  expect(parseBody(`GNGST,123456.78,1,,,,${errors},9`)).toMatchObject({ accuracyM });
});

describe('PRLMC', () => {
  test('has the machine reading', () => {
    expect(parseBody(PRLMC).reading).toEqual({
      vibMode: 'oscillation',
      gear: 'reverse',
      speedKmh: 4.2,
      stiffness: 51.5,
      frequencyHz: 40,
      amplitudeMm: 0.6,
      jumpPct: 3,
      tempC: 128.5,
    });
  });

  test.each(['', ' ', 'NaN', 'Infinity', '12abc', '0x10', '1e2', '-999', '9999999'])(
    '"%s" is null in every field',
    field => {
      const { reading } = parseBody(`PRLMC,123456.78${`,${field}`.repeat(8)}`);

      expect(new Set(Object.values(reading))).toEqual(new Set([null]));
    },
  );
});

describe('PRLMI', () => {
  test('has the machine settings, with a UTF-8 name and unit', () => {
    expect(parseBody('PRLMI,R-7,Walze Süd,T,1.68,-1.20,MN/m²').identity).toEqual({
      receiverId: 'R-7',
      name: 'Walze Süd',
      type: 'tandem',
      drumWidthM: 1.68,
      antennaOffsetM: -1.2,
      stiffnessUnit: 'MN/m²',
    });
  });

  test('a drum width or an offset beyond the record limits is null', () => {
    expect(parseBody('PRLMI,R-7,Roller,T,1680,120,CMV').identity).toMatchObject({
      drumWidthM: null,
      antennaOffsetM: null,
    });
  });
});
