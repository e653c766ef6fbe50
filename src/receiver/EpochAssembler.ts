import { getElapsedMs, type Fix, type MeasurementTime } from './measurement';
import type { GgaSentence, GstSentence, PositionSentence, RmcSentence } from './sentences';

/** A receiver behind a slow serial port spreads an epoch over most of a second. */
const EPOCH_TIMEOUT_MS = 750;
const MAX_SENTENCE_AGE_MS = 2000;
const SENTENCE_TYPES = ['GGA', 'RMC', 'GST'] as const;

type SentenceType = PositionSentence['type'];

interface Epoch {
  time: MeasurementTime;
  sentences: { GGA?: GgaSentence; RMC?: RmcSentence; GST?: GstSentence };
  isEmitted: boolean;
}

interface TimedAccuracy {
  time: MeasurementTime;
  accuracyM: number;
}

function isRecent(sentenceTime: MeasurementTime | undefined, epoch: Epoch): boolean {
  return (
    sentenceTime !== undefined &&
    Math.abs(getElapsedMs(sentenceTime, epoch.time)) <= MAX_SENTENCE_AGE_MS
  );
}

function getRecentAccuracyM(accuracy: TimedAccuracy | undefined, epoch: Epoch): number | null {
  return accuracy !== undefined && isRecent(accuracy.time, epoch) ? accuracy.accuracyM : null;
}

/** Without a time, the repetition of a sentence type starts the next epoch. */
function isInEpoch(epoch: Epoch, type: SentenceType, { receiverTimeMs }: MeasurementTime): boolean {
  return (
    receiverTimeMs === epoch.time.receiverTimeMs &&
    (receiverTimeMs !== null || epoch.sentences[type] === undefined)
  );
}

/**
 * Merges the position sentences of one UTC time into a fix. NMEA has no end-of-epoch marker, so an
 * epoch is emitted when it has every sentence type of the last 2 s, when the next one starts, or
 * after a timeout.
 */
export class EpochAssembler {
  private epoch: Epoch | null = null;
  /** Empty on the first epoch of a stream. */
  private expectedTypes: SentenceType[] = [];
  private readonly latestTimes: Partial<Record<SentenceType, MeasurementTime>> = {};
  private readonly latestAccuracies: { GGA?: TimedAccuracy; GST?: TimedAccuracy } = {};

  constructor(private readonly onEpoch: (fix: Fix | null, time: MeasurementTime) => void) {}

  addSentence(sentence: PositionSentence, time: MeasurementTime): void {
    const epoch =
      this.epoch !== null && isInEpoch(this.epoch, sentence.type, time)
        ? this.epoch
        : this.startEpoch(time);
    epoch.sentences = { ...epoch.sentences, [sentence.type]: sentence };
    this.latestTimes[sentence.type] = time;
    if (sentence.type !== 'RMC' && sentence.accuracyM !== null) {
      this.latestAccuracies[sentence.type] = { time, accuracyM: sentence.accuracyM };
    }
    if (this.expectedTypes.length > 0 && this.expectedTypes.every(type => epoch.sentences[type])) {
      this.flushEpoch();
    }
  }

  checkTimeout(nowMs: number): void {
    if (this.epoch !== null && nowMs - this.epoch.time.receivedAtMs >= EPOCH_TIMEOUT_MS) {
      this.flushEpoch();
    }
  }

  flushEpoch(): void {
    const { epoch } = this;
    if (epoch !== null && !epoch.isEmitted && (epoch.sentences.GGA || epoch.sentences.RMC)) {
      epoch.isEmitted = true;
      this.onEpoch(this.buildFix(epoch), epoch.time);
    }
  }

  private startEpoch(time: MeasurementTime): Epoch {
    this.flushEpoch();
    const epoch: Epoch = { time, sentences: {}, isEmitted: false };
    this.expectedTypes = SENTENCE_TYPES.filter(type => isRecent(this.latestTimes[type], epoch));
    this.epoch = epoch;
    return epoch;
  }

  private buildFix(epoch: Epoch): Fix | null {
    const { GGA: gga, RMC: rmc } = epoch.sentences;
    const position = gga?.position ?? rmc?.position;
    if (!position || gga?.position === null || rmc?.position === null) {
      return null;
    }
    return {
      lat: position.lat,
      lng: position.lng,
      accuracyM:
        getRecentAccuracyM(this.latestAccuracies.GST, epoch) ??
        getRecentAccuracyM(this.latestAccuracies.GGA, epoch),
      speedKmh: rmc?.speedKmh ?? null,
      headingDeg: rmc?.headingDeg ?? null,
    };
  }
}
