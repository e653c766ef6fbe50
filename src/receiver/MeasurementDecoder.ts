import type { Clock } from '../platform/clock';
import { EpochAssembler } from './EpochAssembler';
import { LineAssembler } from './LineAssembler';
import type { Fix, Measurement, MeasurementTime } from './measurement';
import { MeasurementAssembler } from './MeasurementAssembler';
import { parseSentence } from './parseSentence';
import { ReadingClock } from './ReadingClock';
import { ReceiverClock } from './ReceiverClock';
import type { MachineIdentity, PositionSentence, ReadingSentence, Sentence } from './sentences';
import { SpeedEstimator } from './SpeedEstimator';

export interface DecoderListener {
  /** Precedes the other callbacks for the same bytes. */
  onValidData(): void;
  onIdentity(identity: MachineIdentity): void;
  onMeasurement(measurement: Measurement): void;
}

/** Some sources report 0° N, 0° E as a valid fix while they have no position solution. */
function hasSolution(fix: Fix): boolean {
  return fix.lat !== 0 || fix.lng !== 0;
}

/** Converts the bytes of one receiver, and the fixes of the phone, to measurements. */
export class MeasurementDecoder {
  private readonly lineAssembler = new LineAssembler();
  private readonly speedEstimator = new SpeedEstimator();
  private readonly readingClock = new ReadingClock();
  private readonly receiverClock: ReceiverClock;
  private readonly measurementAssembler: MeasurementAssembler;
  private readonly epochAssembler: EpochAssembler;
  private hasPositionSentences = false;

  constructor(
    private readonly clock: Clock,
    private readonly listener: DecoderListener,
  ) {
    this.receiverClock = new ReceiverClock(clock);
    this.measurementAssembler = new MeasurementAssembler(listener.onMeasurement);
    this.epochAssembler = new EpochAssembler((fix, time) => this.addFix(fix, time));
  }

  addBytes(bytes: Uint8Array): void {
    const sentences = this.lineAssembler
      .appendBytes(bytes)
      .map(parseSentence)
      .filter(sentence => sentence !== null);
    if (sentences.length > 0) {
      this.listener.onValidData();
      sentences.forEach(sentence => this.addSentence(sentence));
    }
  }

  /** Ignored for a receiver with GNSS: the phone is at another point of the machine. */
  addPhoneFix(fix: Fix): void {
    if (!this.hasPositionSentences && hasSolution(fix)) {
      // Android reports an unknown speed as 0.
      this.addFix({ ...fix, speedKmh: fix.speedKmh || null }, this.getTime(null));
    }
  }

  checkTimeouts(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.epochAssembler.checkTimeout(nowMs);
    this.measurementAssembler.checkTimeout(nowMs);
  }

  /** Emits the buffered fix. Later bytes start a new stream. */
  endStream(): void {
    this.lineAssembler.discardPartialLine();
    this.epochAssembler.flushEpoch();
    this.measurementAssembler.flushFix();
  }

  private addFix(fix: Fix | null, time: MeasurementTime): void {
    const fixWithSpeed =
      fix !== null && hasSolution(fix)
        ? { ...fix, speedKmh: this.speedEstimator.estimateSpeedKmh(fix, time) }
        : null;
    this.measurementAssembler.addFix(fixWithSpeed, time);
  }

  private addSentence(sentence: Sentence): void {
    if (sentence.type === 'PRLMI') {
      this.listener.onIdentity(sentence.identity);
    } else if (sentence.type === 'PRLMC') {
      this.addReadingSentence(sentence);
    } else if (sentence.type !== 'ignored') {
      this.addPositionSentence(sentence);
    }
  }

  private addReadingSentence({ reading, timeOfDayMs }: ReadingSentence): void {
    const time = this.readingClock.resolveTime(reading, this.getTime(timeOfDayMs));
    if (time !== null) {
      this.measurementAssembler.addReading(reading, time);
    }
  }

  private addPositionSentence(sentence: PositionSentence): void {
    // Without a fix, receivers report a stale time and a default date such as 1980-01-06.
    const hasFix = sentence.type !== 'GST' && sentence.position !== null;
    const dateMs = sentence.type === 'RMC' && hasFix ? sentence.dateMs : null;
    if (dateMs !== null && sentence.timeOfDayMs !== null) {
      this.receiverClock.setDate(dateMs, sentence.timeOfDayMs);
    }
    this.hasPositionSentences = true;
    const time = this.getTime(sentence.timeOfDayMs);
    if (sentence.type !== 'GST') {
      this.readingClock.setPositionTime(hasFix ? time : this.getTime(null));
    }
    this.epochAssembler.addSentence(sentence, time);
  }

  private getTime(timeOfDayMs: number | null): MeasurementTime {
    return {
      receiverTimeMs: this.receiverClock.getUnixTimeMs(timeOfDayMs),
      receivedAtMs: this.clock.getMonotonicMs(),
    };
  }
}
