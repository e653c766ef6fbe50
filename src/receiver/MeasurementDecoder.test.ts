import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { getSitePosition } from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE } from '../../dev/fixtures/sessionFixtures';
import {
  encodePositionSentences,
  encodeReadingSentence,
  encodeSentence,
} from '../../dev/simulator/nmeaEncoder';
import { MeasurementDecoder } from './MeasurementDecoder';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };
const PHONE_FIX = { lat: 48, lng: 11, accuracyM: 3, speedKmh: 4, headingDeg: null };

/** The sentences of epoch `index` by type. The machine moves at 3.6 km/h; its stiffness is `index`. */
function createEpoch(index, fields = {}) {
  const sample = {
    ...BASE_SAMPLE,
    ...getSitePosition(0, index / 10),
    timestampMs: BASE_SAMPLE.timestampMs + 100 * index,
    accuracyM: 0.5,
    stiffness: index,
    ...fields,
  };
  const [GGA, RMC, GST] = encodePositionSentences(sample);
  return { GGA, RMC, GST, PRLMC: encodeReadingSentence(sample) };
}

function encodeEpochs(typesByEpoch) {
  return strToU8(
    typesByEpoch.flatMap((types, index) => types.map(type => createEpoch(index)[type])).join(''),
  );
}

function createDecoder() {
  const clock = new FakeClock();
  const measurements = [];
  const listener = {
    onValidData() {},
    onIdentity() {},
    onMeasurement: entry => measurements.push(entry),
  };
  return { clock, measurements, decoder: new MeasurementDecoder(clock, listener) };
}

function decodeFragments(...fragments) {
  const { decoder, measurements } = createDecoder();
  fragments.forEach(fragment => decoder.addBytes(fragment));
  decoder.endStream();
  return measurements;
}

function decodeFixes(typesByEpoch) {
  return decodeFragments(encodeEpochs(typesByEpoch)).filter(({ trigger }) => trigger === 'fix');
}

const ALL_TYPES = ['GGA', 'RMC', 'GST', 'PRLMC'];
const STREAM_BYTES = encodeEpochs(Array(5).fill(ALL_TYPES));

describe('properties', () => {
  test('any split of the byte stream gives the same measurements', () => {
    const splitOffsets = fc.array(fc.nat(STREAM_BYTES.length), { maxLength: 300, size: 'max' });
    const property = fc.property(splitOffsets, offsets => {
      const starts = [0, ...offsets].sort((first, second) => first - second);
      const fragments = starts.map((start, index) =>
        STREAM_BYTES.subarray(start, starts[index + 1]),
      );

      expect(decodeFragments(...fragments)).toEqual(decodeFragments(STREAM_BYTES));
    });

    expect(decodeFragments(STREAM_BYTES)).toHaveLength(10);
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any order of the sentences in each epoch gives the same fixes', () => {
    const orders = fc.array(fc.shuffledSubarray(ALL_TYPES, { minLength: 4 }), { minLength: 1 });
    const property = fc.property(orders, typesByEpoch => {
      expect(decodeFixes(typesByEpoch)).toEqual(decodeFixes(typesByEpoch.map(() => ALL_TYPES)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('arbitrary bytes do not affect the sentences that follow them', () => {
    const property = fc.property(
      fc.array(fc.uint8Array({ maxLength: 600, size: 'max' })),
      fragments => {
        expect(decodeFragments(...fragments, STREAM_BYTES)).toEqual(decodeFragments(STREAM_BYTES));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('arbitrary fields with a valid checksum give only finite numbers', () => {
    const field = fc.oneof(fc.string({ unit: 'binary' }), fc.double().map(String));
    const mutations = fc.array(
      fc.tuple(fc.constantFrom(...ALL_TYPES), fc.integer({ min: 1, max: 8 }), field),
    );
    const property = fc.property(mutations, entries => {
      const sentences = entries.map(([type, fieldIndex, text], index) => {
        const fields = createEpoch(index)[type].slice(1, -5).split(',');
        return encodeSentence(fields.with(fieldIndex, text).join(','));
      });

      const values = decodeFragments(strToU8(sentences.join(''))).flatMap(
        ({ fix, reading, ...time }) =>
          [fix, reading, time].flatMap(part => Object.values(part ?? {})),
      );

      expect(values.filter(value => typeof value === 'number' && !Number.isFinite(value))).toEqual(
        [],
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('epochs', () => {
  test('a complete epoch is emitted before the next one starts', () => {
    const { decoder, measurements } = createDecoder();

    decoder.addBytes(STREAM_BYTES);

    expect(measurements.filter(({ trigger }) => trigger === 'fix')).toHaveLength(5);
  });

  test('an incomplete epoch is emitted within 1 s', () => {
    const { clock, decoder, measurements } = createDecoder();
    decoder.addBytes(encodeEpochs([ALL_TYPES, ['GGA']]));

    clock.skipTime(750);
    decoder.checkTimeouts();

    expect(measurements.filter(({ trigger }) => trigger === 'fix')).toHaveLength(2);
  });

  test('repeated sentences give one fix', () => {
    expect(decodeFixes([ALL_TYPES, [...ALL_TYPES, ...ALL_TYPES]])).toHaveLength(2);
  });

  test('a GST gives the accuracy for 2 s, then the HDOP does', () => {
    const fixes = decodeFixes([ALL_TYPES, ...Array(21).fill(['GGA', 'RMC'])]);

    expect(fixes[20].fix.accuracyM).toBeCloseTo(0.5);
    expect(fixes[21].fix.accuracyM).toBeCloseTo(0.014, 3);
  });

  test('without RMC, the speed is derived from the positions', () => {
    expect(decodeFixes(Array(12).fill(['GGA'])).at(-1).fix.speedKmh).toBeCloseTo(3.6);
  });
});

describe('machine readings', () => {
  test('a fix takes the newest reading that is at most 1 s old', () => {
    const fixes = decodeFixes([ALL_TYPES, ALL_TYPES, ...Array(11).fill(['GGA', 'RMC', 'GST'])]);

    expect(fixes[11].reading.stiffness).toBe(1);
    expect(fixes[12].reading).toBeNull();
  });

  test('the phone supplies the fixes of a receiver without position sentences', () => {
    const { decoder, measurements } = createDecoder();
    decoder.addBytes(encodeEpochs([['PRLMC'], ['PRLMC']]));

    decoder.addPhoneFix(PHONE_FIX);

    expect(measurements.at(-1)).toMatchObject({
      trigger: 'fix',
      fix: PHONE_FIX,
      reading: { stiffness: 1 },
    });
  });

  test('the phone does not replace a receiver that reports the loss of its fix', () => {
    const { decoder, measurements } = createDecoder();
    decoder.addBytes(strToU8(createEpoch(0, { lat: null }).GGA));

    decoder.addPhoneFix(PHONE_FIX);

    expect(measurements).toEqual([]);
  });
});
