import { createHash } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { MAX_PART_BYTE_COUNT } from '../../domain/api/syncRequests';
import { deflateBytes, inflateBytes } from './sampleCompression';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

const clock = new FakeClock();

/** Runs of different entropy produce stored, fixed and dynamic deflate blocks. */
const runArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 50_000 }), fc.constantFrom(1, 2, 16, 256), fc.string())
  .map(([byteCount, valueCount, seed]) =>
    createHash('shake128', { outputLength: byteCount })
      .update(seed)
      .digest()
      .map(byte => byte % valueCount),
  );
const partArbitrary = fc
  .array(runArbitrary, { minLength: 1 })
  .map(runs => Buffer.concat(runs).subarray(0, MAX_PART_BYTE_COUNT));

test('deflates in slices to a stream that zlib reads', () =>
  fc.assert(
    fc.asyncProperty(partArbitrary, async bytes => {
      expect(inflateRawSync(await deflateBytes(bytes, clock)).equals(bytes)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  ));

test('inflates in slices what the server deflates', () =>
  fc.assert(
    fc.asyncProperty(partArbitrary, async bytes => {
      expect(bytes.equals(await inflateBytes(deflateSync(bytes), clock))).toBe(true);
    }),
    PROPERTY_OPTIONS,
  ));

test('rejects a truncated stream', async () => {
  const truncatedBytes = deflateSync(new Uint8Array(100_000)).subarray(0, -5);

  await expect(inflateBytes(truncatedBytes, clock)).rejects.toThrow();
});
