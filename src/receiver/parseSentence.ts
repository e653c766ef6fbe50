import { parseGenericPacket, type PacketFactory } from 'nmea-simple';
import { parseIdentity, parseReading } from './machineSentences';
import { parseGga, parseGst, parseRmc } from './positionSentences';
import type { Sentence } from './sentences';

interface Packet {
  /** `GGA` for any talker; a proprietary sentence keeps its `P`. */
  sentenceType: string;
  hasValidChecksum: boolean;
  /** The address is the field at index 0. */
  fields: string[];
}

interface SentenceFormat {
  parseFields(fields: string[]): Sentence;
  fieldCounts: number[];
}

/** nmea-simple alone would accept any text after the checksum. */
const FRAME_PATTERN = /^\$[^*]*\*[0-9A-Fa-f]{2}$/;

// The 8-bit checksum passes about one in 128 sentences that were spliced from truncated
// notifications. The field count rejects nearly all of those.
const FORMATS_BY_SENTENCE_TYPE = new Map<string, SentenceFormat>([
  ['GGA', { parseFields: parseGga, fieldCounts: [14, 15] }],
  ['RMC', { parseFields: parseRmc, fieldCounts: [12, 13, 14] }],
  ['GST', { parseFields: parseGst, fieldCounts: [9] }],
  ['PRLMI', { parseFields: parseIdentity, fieldCounts: [7] }],
  ['PRLMC', { parseFields: parseReading, fieldCounts: [10] }],
]);

const PACKET_FACTORY: PacketFactory<Packet> = {
  ableToParseBadChecksum: true,
  assemble: ({ talkerId, sentenceId, chxOk }, fields) => ({
    sentenceType: talkerId === 'P' ? `P${sentenceId}` : sentenceId,
    hasValidChecksum: chxOk === true,
    fields,
  }),
};

/** Returns null for a damaged sentence. Never throws. */
export function parseSentence(line: string): Sentence | null {
  const packet = FRAME_PATTERN.test(line) ? parseGenericPacket(line, PACKET_FACTORY) : null;
  if (!packet?.hasValidChecksum) {
    return null;
  }
  const format = FORMATS_BY_SENTENCE_TYPE.get(packet.sentenceType);
  if (format === undefined) {
    return { type: 'ignored' };
  }
  return format.fieldCounts.includes(packet.fields.length)
    ? format.parseFields(packet.fields)
    : null;
}
