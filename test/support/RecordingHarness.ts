import { strToU8 } from 'fflate';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeRecordingPhone } from '../../dev/fakes/FakeRecordingPhone';
import {
  COMPACTOR_SETTINGS,
  createRectangleBoundary,
  getSitePosition,
  seedLot,
} from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE } from '../../dev/fixtures/sessionFixtures';
import {
  encodeIdentitySentence,
  encodePositionSentences,
  encodeReadingSentence,
} from '../../dev/simulator/nmeaEncoder';

const EPOCH_INTERVAL_MS = 100;
const ADVERTISEMENT = { peripheralId: 'peripheral-1', name: 'RLM-C-0001', rssiDbm: -60 };

/** The 1.5 m drum covers three columns of 0.5 m cells. */
export const CELLS_PER_METRE = 6;

/** A phone, and a roller that drives north at 1 m/s along the west edge of a 6 m × 300 m lot. */
export class RecordingHarness {
  phone = new FakeRecordingPhone();
  peripheral = this.phone.bluetoothClient.addPeripheral(ADVERTISEMENT);
  machine = { receiverId: 'R-0001', settings: COMPACTOR_SETTINGS };
  receiverTimeMs = this.phone.clock.getUnixTimeMs();
  northM = 0;
  sendsIdentity = true;
  sendsReadings = true;
  getReadingTimeMs = positionTimeMs => positionTimeMs;
  lot;

  constructor(lotOverrides = {}) {
    this.lot = seedLot(this.phone.storage, {
      boundary: createRectangleBoundary(6, 300),
      ...lotOverrides,
    });
  }

  get recorder() {
    return this.phone.services.recorder;
  }

  get connection() {
    return this.phone.services.connection;
  }

  getPauseReason() {
    return this.recorder.store.getState().recording?.pauseReason;
  }

  listSessions() {
    return this.phone.storage.repository.listChildRecords('sessions', this.lot.id);
  }

  /** Reads the sample files, so that buffered samples do not count. */
  async readSamples() {
    const samples = [];
    for (const session of this.listSessions()) {
      const reader = this.phone.storage.sampleStore.openReader(session.id);
      for (let batch = await reader.readBatch(); batch; batch = await reader.readBatch()) {
        samples.push(...batch);
      }
    }
    return samples;
  }

  loadCompaction() {
    return this.phone.storage.compactionService.loadLot(this.lot.id);
  }

  /** Returns the summary of the lot. */
  async stopRecording() {
    await this.recorder.stopRecording();
    return (await this.loadCompaction()).summary;
  }

  async connectRoller() {
    this.connection.connectMachine(this.peripheral.advertisement);
    await this.sendEpochs(300, { speedKmh: 0 });
  }

  async connectGnssReceiver() {
    const advertisement = { peripheralId: 'gnss', name: 'RTK rover', rssiDbm: -70 };
    this.peripheral = this.phone.bluetoothClient.addPeripheral(advertisement);
    this.sendsIdentity = false;
    this.sendsReadings = false;
    await this.connectRoller();
  }

  /** Time passes on the phone and in the receiver, which sends nothing. */
  async advanceTime(durationMs) {
    this.receiverTimeMs += durationMs;
    await this.phone.clock.advanceTime(durationMs);
  }

  /** Sends the current epoch without advancing the time. */
  sendEpoch(fields = {}) {
    const { speedKmh = 3.6, headingDeg = fields.gear === 'reverse' ? 180 : 0 } = fields;
    this.northM += (speedKmh / 36) * (headingDeg === 180 ? -1 : 1);
    const sample = {
      ...BASE_SAMPLE,
      ...getSitePosition(0.75, this.northM),
      timestampMs: this.receiverTimeMs,
      accuracyM: 0.02,
      speedKmh,
      headingDeg,
      ...fields,
    };
    const { receiverId, settings } = this.machine;
    const reading = { ...sample, timestampMs: this.getReadingTimeMs(sample.timestampMs) };
    const sentences = [
      this.sendsIdentity ? encodeIdentitySentence(receiverId, settings) : '',
      ...encodePositionSentences(sample),
      this.sendsReadings ? encodeReadingSentence(reading) : '',
    ];
    this.peripheral.sendBytes(strToU8(sentences.join('')));
  }

  async sendEpochs(durationMs, fields = {}) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += EPOCH_INTERVAL_MS) {
      await this.advanceTime(EPOCH_INTERVAL_MS);
      this.sendEpoch(fields);
    }
    await this.advanceTime(0);
  }

  /** Emits one fix of the phone per second. */
  async emitPhoneFixes(fixCount, fields = {}) {
    for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
      await this.advanceTime(1000);
      this.northM += fields.headingDeg === 180 ? -1 : 1;
      const position = getSitePosition(0.75, this.northM);
      this.phone.locationClient.emitFix({
        ...position,
        accuracyM: 3,
        speedKmh: 3.6,
        headingDeg: 0,
        ...fields,
      });
    }
  }

  /** Kills the process without any cleanup and starts a new one on the same storage. */
  async restartApp() {
    const { clock, fileSystem, openKeyValueStore } = this.phone;
    this.phone = new FakeRecordingPhone(
      new FakeClock(clock.getUnixTimeMs()),
      fileSystem,
      openKeyValueStore,
    );
    this.peripheral = this.phone.bluetoothClient.addPeripheral(this.peripheral.advertisement);
    await this.advanceTime(0);
  }
}

export async function startRollerRecording(lotOverrides = {}) {
  const harness = new RecordingHarness(lotOverrides);
  await harness.connectRoller();
  await harness.recorder.startRecording(harness.lot.id);
  return harness;
}

export async function startPhoneRecording(lotOverrides = {}) {
  const harness = new RecordingHarness(lotOverrides);
  harness.connection.connectMachine(null);
  harness.connection.saveMachineSettings({ name: 'Hired roller' });
  await harness.recorder.startRecording(harness.lot.id);
  return harness;
}
