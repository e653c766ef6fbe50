import { createCodeColumns, type SampleTable } from '../../domain/sampleTable';
import { MAX_BLOCK_SAMPLE_COUNT } from './encodeSamples';

/** Each higher bit of the stored flags marks a field as null. */
const TABLE_FLAGS_MASK = 0x1f;

/** The value of each varint that consists of one byte: 0, -1, 1, -2 and so on. Null for others. */
const SHORT_VARINTS = Array.from({ length: 256 }, (_, byte) =>
  byte & 0x80 ? null : (byte >> 1) ^ -(byte & 1),
);

/**
 * Decodes the payloads of consecutive blocks; `encodeSamples` describes their format. This is the
 * largest part of a rebuild, so each field has its own statement and a short varint needs no call.
 */
export function decodeSamples(payloads: readonly Uint8Array[]): SampleTable {
  const capacity = payloads.length * MAX_BLOCK_SAMPLE_COUNT;
  const timestampsMs: number[] = [];
  const flags: number[] = [];
  const nullColumn = new Array(capacity).fill(null);
  const codes = createCodeColumns(() => nullColumn.slice());
  const { lat, lng, accuracyM, headingDeg, speedKmh, stiffness } = codes;
  const { frequencyHz, amplitudeMm, jumpPct, tempC, laneIndex, laneDistanceM } = codes;
  const shortVarints = SHORT_VARINTS;
  /** Of the byte that was read last. */
  let offset = -1;

  /** Completes the varint whose first byte was read last. */
  function readLongVarint(bytes: Uint8Array): number {
    let byteOffset = offset;
    const firstByte = bytes[byteOffset];
    let byte = bytes[++byteOffset];
    let magnitude = ((firstByte & 0x7f) >> 1) | ((byte & 0x7f) << 6);
    for (let factor = 1 << 13; byte & 0x80; factor *= 0x80) {
      byte = bytes[++byteOffset];
      magnitude += (byte & 0x7f) * factor;
    }
    offset = byteOffset;
    return firstByte & 1 ? -1 - magnitude : magnitude;
  }

  let index = 0;
  for (const bytes of payloads) {
    const lastOffset = bytes.length - 1;
    let storedFlags = 0,
      timestampMs = 0,
      latCode = 0,
      lngCode = 0,
      accuracyCode = 0,
      headingCode = 0,
      speedCode = 0,
      stiffnessCode = 0,
      frequencyCode = 0,
      amplitudeCode = 0,
      jumpCode = 0,
      tempCode = 0,
      laneCode = 0,
      distanceCode = 0;
    for (offset = -1; offset < lastOffset; index++) {
      storedFlags += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      flags[index] = storedFlags & TABLE_FLAGS_MASK;
      timestampsMs[index] = timestampMs += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      if (!(storedFlags & (1 << 16))) {
        lat[index] = latCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 15))) {
        lng[index] = lngCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 14))) {
        accuracyM[index] = accuracyCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 13))) {
        headingDeg[index] = headingCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 12))) {
        speedKmh[index] = speedCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 11))) {
        stiffness[index] = stiffnessCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 10))) {
        frequencyHz[index] = frequencyCode +=
          shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 9))) {
        amplitudeMm[index] = amplitudeCode +=
          shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 8))) {
        jumpPct[index] = jumpCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 7))) {
        tempC[index] = tempCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 6))) {
        laneIndex[index] = laneCode += shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
      if (!(storedFlags & (1 << 5))) {
        laneDistanceM[index] = distanceCode +=
          shortVarints[bytes[++offset]] ?? readLongVarint(bytes);
      }
    }
  }
  Object.values(codes).forEach(column => {
    column.length = index;
  });
  return { sampleCount: index, timestampsMs, flags, codes };
}
