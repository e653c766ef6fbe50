import type { Lot } from '../../src/domain/records';
import type { Sample } from '../../src/domain/sample';
import type { Clock } from '../../src/platform/clock';
import type { MachineReading } from '../../src/receiver/measurement';
import type { FakeBluetoothClient } from '../fakes/FakeBluetoothClient';
import type { FakeLocationClient } from '../fakes/FakeLocationClient';
import type { FakePeripheral } from '../fakes/FakePeripheral';
import { SITE_ORIGIN } from '../fixtures/recordFixtures';
import { encodeEpoch } from './nmeaEncoder';
import { DEFAULT_SEED, EPOCH_INTERVAL_MS, EPOCHS_PER_SECOND, RollerRun } from './RollerRun';
import {
  SIMULATED_GNSS_RECEIVER,
  SIMULATED_ROLLERS,
  type SimulatedMachine,
} from './simulatedMachines';

const MACHINES = [SIMULATED_ROLLERS.tandem, SIMULATED_ROLLERS.compactor, SIMULATED_GNSS_RECEIVER];
const POOR_ACCURACY_M = 9;
const PHONE_ACCURACY_M = 3;
const STATIONARY_FIX = {
  ...SITE_ORIGIN,
  accuracyM: PHONE_ACCURACY_M,
  speedKmh: 0,
  headingDeg: null,
};

export interface SimulatorControls {
  isSending: boolean;
  isMoving: boolean;
  positionQuality: 'rtk' | 'poor' | 'none';
  /** Epochs per 100 ms of clock time. The receiver time runs ahead accordingly. */
  speedFactor: number;
  /** Replaces the simulated values. */
  readingOverrides: Partial<MachineReading>;
  isSendingReadings: boolean;
}

interface SiteSimulatorOptions {
  clock: Clock;
  bluetoothClient: FakeBluetoothClient;
  /** Receives the fixes of a phone in the cab of a further roller, which is parked until `setLot`. */
  locationClient?: FakeLocationClient;
}

interface SimulatedReceiver {
  machine: SimulatedMachine;
  peripheral: FakePeripheral;
  run: RollerRun | null;
  /** Epochs since the link opened. */
  epochCount: number;
}

/** Two rollers and a GNSS receiver. Each machine rolls the lot while the app is connected to it. */
export class SiteSimulator {
  readonly controls: SimulatorControls = {
    isSending: true,
    isMoving: true,
    positionQuality: 'rtk',
    speedFactor: 1,
    readingOverrides: {},
    isSendingReadings: true,
  };
  private readonly receivers: SimulatedReceiver[];
  private lot: Lot | null = null;
  private phoneRun: RollerRun | null = null;
  private phoneEpochCount = 0;
  private isTimerStarted = false;
  /** Receiver time, as the number of epoch intervals since the Unix epoch. */
  private epochIndex = 0;

  constructor(private readonly options: SiteSimulatorOptions) {
    this.receivers = MACHINES.map(machine => ({
      machine,
      peripheral: options.bluetoothClient.addPeripheral(machine.advertisement),
      run: null,
      epochCount: 0,
    }));
    if (options.locationClient) {
      this.startTimer();
    }
  }

  /** The machines send nothing before the first call. They keep rolling when the lot is the same. */
  setLot(lot: Lot): void {
    const isSameLot = lot.id === this.lot?.id;
    this.lot = lot;
    this.startTimer();
    if (!isSameLot) {
      this.restartRuns();
    }
  }

  /** Moves every machine to the start of the first strip. */
  restartRuns(): void {
    const { lot } = this;
    for (const receiver of this.receivers) {
      receiver.run = lot && new RollerRun(lot, receiver.machine, DEFAULT_SEED);
    }
    this.phoneRun = lot && new RollerRun(lot, SIMULATED_GNSS_RECEIVER, DEFAULT_SEED);
  }

  dropLinks(): void {
    this.receivers.forEach(({ peripheral }) => peripheral.dropLink());
  }

  private startTimer(): void {
    if (!this.isTimerStarted) {
      this.isTimerStarted = true;
      this.options.clock.startInterval(() => this.runTick(), EPOCH_INTERVAL_MS);
    }
  }

  private runTick(): void {
    const clockEpochIndex = Math.floor(this.options.clock.getUnixTimeMs() / EPOCH_INTERVAL_MS);
    // Skipping epochs after a late timer would add lane distance that no machine has travelled.
    if (this.receivers.every(receiver => receiver.epochCount === 0)) {
      this.epochIndex = Math.max(this.epochIndex, clockEpochIndex - 1);
    }
    for (let count = 0; count < this.controls.speedFactor; count++) {
      this.epochIndex++;
      this.receivers.forEach(receiver => this.sendEpoch(receiver));
    }
    // Phone fixes are timed by the clock of the phone, so they cannot be sped up.
    this.emitPhoneFix();
  }

  private sendEpoch(receiver: SimulatedReceiver): void {
    if (receiver.run === null || !receiver.peripheral.isConnected()) {
      receiver.epochCount = 0;
      return;
    }
    const sample = { ...this.generateSample(receiver.run), ...this.controls.readingOverrides };
    if (this.controls.isSending) {
      const machine = this.controls.isSendingReadings ? receiver.machine : SIMULATED_GNSS_RECEIVER;
      receiver.peripheral.sendBytes(encodeEpoch(machine, sample, receiver.epochCount));
      receiver.epochCount++;
    }
  }

  private emitPhoneFix(): void {
    const { locationClient } = this.options;
    if (!locationClient?.isWatching()) {
      return;
    }
    const { lat, lng, accuracyM, speedKmh, headingDeg } = this.phoneRun
      ? this.generateSample(this.phoneRun)
      : STATIONARY_FIX;
    this.phoneEpochCount++;
    if (lat !== null && lng !== null && this.phoneEpochCount % EPOCHS_PER_SECOND === 0) {
      const phoneAccuracyM = Math.max(accuracyM ?? 0, PHONE_ACCURACY_M);
      locationClient.emitFix({ lat, lng, accuracyM: phoneAccuracyM, speedKmh, headingDeg });
    }
  }

  private generateSample(run: RollerRun): Sample {
    const { isMoving, positionQuality } = this.controls;
    const sample = run.generateSample(this.epochIndex * EPOCH_INTERVAL_MS, isMoving);
    if (positionQuality === 'none') {
      return { ...sample, lat: null, lng: null };
    }
    return positionQuality === 'poor' ? { ...sample, accuracyM: POOR_ACCURACY_M } : sample;
  }
}
