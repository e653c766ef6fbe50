import fc from 'fast-check';
import { BASE_SAMPLE } from '../../../dev/fixtures/sessionFixtures';
import { listSamples } from '../../domain/sampleTable';
import { decodeSamples } from './decodeSamples';
import { encodeSamples, MAX_BLOCK_SAMPLE_COUNT } from './encodeSamples';

const SEED = 20270512;

function createFieldArbitrary(min, max, scale) {
  return fc.option(fc.integer({ min: min * scale, max: max * scale }).map(code => code / scale));
}

const sampleArbitrary = fc.record({
  timestampMs: fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
  isSegmentStart: fc.boolean(),
  lat: createFieldArbitrary(-90, 90, 1e8),
  lng: createFieldArbitrary(-180, 180, 1e8),
  accuracyM: createFieldArbitrary(0, 500, 1000),
  headingDeg: createFieldArbitrary(0, 360, 10),
  speedKmh: createFieldArbitrary(0, 100, 1000),
  gear: fc.constantFrom('forward', 'reverse', null),
  stiffness: createFieldArbitrary(-1, 100_000, 100),
  frequencyHz: createFieldArbitrary(0, 100, 10),
  amplitudeMm: createFieldArbitrary(0, 5, 100),
  jumpPct: createFieldArbitrary(0, 100, 10),
  tempC: createFieldArbitrary(-40, 300, 10),
  vibMode: fc.constantFrom('vibration', 'oscillation', 'static', null),
  laneIndex: createFieldArbitrary(0, 19, 1),
  laneDistanceM: createFieldArbitrary(-20_000, 20_000, 1000),
});

function encodeAndDecode(samples) {
  return listSamples(decodeSamples([encodeSamples(samples)]));
}

it('keeps every value that has the stored resolution', () => {
  fc.assert(
    fc.property(
      fc.array(sampleArbitrary, { maxLength: MAX_BLOCK_SAMPLE_COUNT, size: 'max' }),
      samples => {
        expect(encodeAndDecode(samples)).toEqual(samples);
      },
    ),
    { seed: SEED },
  );
});

it('rounds a position to about a millimetre', () => {
  const [sample] = encodeAndDecode([{ ...BASE_SAMPLE, lat: -33.123456789, lng: 151.987654321 }]);
  expect(sample).toMatchObject({ lat: -33.12345679, lng: 151.98765432 });
});

it.each([NaN, Infinity, -1e300])(
  'stores %d as not measured without affecting the next sample',
  stiffness => {
    expect(encodeAndDecode([{ ...BASE_SAMPLE, stiffness }, BASE_SAMPLE])).toEqual([
      { ...BASE_SAMPLE, stiffness: null },
      BASE_SAMPLE,
    ]);
  },
);

it('refuses to encode more samples than a block holds', () => {
  expect(() => encodeSamples(Array(21).fill(BASE_SAMPLE))).toThrow('at most 20 items, received 21');
});
