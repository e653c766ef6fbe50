import { LineAssembler } from '../../src/receiver/LineAssembler';
import { parseSentence } from '../../src/receiver/parseSentence';
import { getNearestUnixTimeMs, WEEK_ROLLOVER_MS } from '../../src/receiver/ReceiverClock';
import type { Sentence } from '../../src/receiver/sentences';

const LINE_FEED = 0x0a;
/** A sentence that is older than its predecessor by more than this follows a clock step. */
const MAX_REORDERING_MS = 2000;

/** Consecutive lines of a log that arrive at the same time. */
interface LogBurst {
  /** Since the previous burst. */
  delayMs: number;
  bytes: Uint8Array;
}

export interface ReceiverLog {
  bursts: LogBurst[];
  /** Null when the log has no date. */
  startTimeMs: number | null;
  /** The line of the first `PRLMI` sentence. */
  identityBytes: Uint8Array | null;
  hasMachineReadings: boolean;
}

interface ValidLine {
  startOffset: number;
  endOffset: number;
  sentence: Sentence;
}

/** `bytes` must end with a line feed. */
function listValidLines(bytes: Uint8Array): ValidLine[] {
  const lineAssembler = new LineAssembler();
  const lines: ValidLine[] = [];
  for (let startOffset = 0; startOffset < bytes.length;) {
    const endOffset = bytes.indexOf(LINE_FEED, startOffset) + 1;
    const [sentence] = lineAssembler
      .appendBytes(bytes.subarray(startOffset, endOffset))
      .map(parseSentence);
    if (sentence) {
      lines.push({ startOffset, endOffset, sentence });
    }
    startOffset = endOffset;
  }
  return lines;
}

function getTimeOfDayMs({ sentence }: ValidLine): number | null {
  return 'timeOfDayMs' in sentence ? sentence.timeOfDayMs : null;
}

function calculateElapsedMs(startMs: number, endTimeOfDayMs: number): number {
  return getNearestUnixTimeMs(endTimeOfDayMs, startMs) - startMs;
}

/** True when a `PRLMC` differs from the position times before and after it, which agree. */
function hasSeparateReadingClock(lines: ValidLine[]): boolean {
  let positionTimeMs: number | null = null;
  let isReadingDistant = false;
  for (const line of lines) {
    const timeMs = getTimeOfDayMs(line);
    if (timeMs === null) {
      continue;
    }
    const isDistant =
      Math.abs(calculateElapsedMs(positionTimeMs ?? timeMs, timeMs)) > MAX_REORDERING_MS;
    if (line.sentence.type === 'PRLMC') {
      isReadingDistant = isDistant;
    } else if (isReadingDistant && !isDistant) {
      return true;
    } else {
      positionTimeMs = timeMs;
      isReadingDistant = false;
    }
  }
  return false;
}

function listBursts(bytes: Uint8Array, lines: ValidLine[]): LogBurst[] {
  const burstStarts = [{ delayMs: 0, startOffset: 0 }];
  let burstTimeMs: number | null = null;
  const ignoredType = hasSeparateReadingClock(lines) ? 'PRLMC' : null;
  for (const line of lines) {
    const timeMs = getTimeOfDayMs(line);
    if (timeMs !== null && line.sentence.type !== ignoredType) {
      burstTimeMs ??= timeMs;
      const elapsedMs = calculateElapsedMs(burstTimeMs, timeMs);
      if (elapsedMs > 0 || elapsedMs < -MAX_REORDERING_MS) {
        burstStarts.push({ delayMs: Math.max(0, elapsedMs), startOffset: line.startOffset });
        burstTimeMs += elapsedMs;
      }
    }
  }
  return burstStarts.map(({ delayMs, startOffset }, index) => ({
    delayMs,
    bytes: bytes.subarray(startOffset, burstStarts[index + 1]?.startOffset),
  }));
}

/** A date that is at least 1,024 weeks old counts as a missed week rollover. */
function getSentenceTimeMs(sentence: Sentence): number | null {
  if (sentence.type !== 'RMC' || sentence.dateMs === null || sentence.timeOfDayMs === null) {
    return null;
  }
  const timeMs = sentence.dateMs + sentence.timeOfDayMs;
  const rolloverCount = Math.max(0, Math.floor((Date.now() - timeMs) / WEEK_ROLLOVER_MS));
  return timeMs + rolloverCount * WEEK_ROLLOVER_MS;
}

/** Reconstructs the timing of a log. The bursts contain every byte, including damaged lines. */
export function parseReceiverLog(fileBytes: Uint8Array): ReceiverLog {
  const bytes = Buffer.concat([fileBytes, Uint8Array.of(LINE_FEED)]);
  const lines = listValidLines(bytes);
  if (lines.length === 0) {
    throw new Error('the file contains no NMEA sentence with a valid checksum');
  }
  const datedLines = lines.filter(({ sentence }) => getSentenceTimeMs(sentence) !== null);
  const dateLine =
    datedLines.find(({ sentence }) => 'position' in sentence && sentence.position) ??
    datedLines.at(0);
  const identityLine = lines.find(({ sentence }) => sentence.type === 'PRLMI');
  return {
    bursts: listBursts(bytes, lines),
    startTimeMs: dateLine ? getSentenceTimeMs(dateLine.sentence) : null,
    identityBytes: identityLine
      ? bytes.subarray(identityLine.startOffset, identityLine.endOffset)
      : null,
    hasMachineReadings: lines.some(({ sentence }) => sentence.type === 'PRLMC'),
  };
}
