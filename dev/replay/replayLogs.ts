import { strToU8 } from 'fflate';
import { createLotGeometry } from '../../src/domain/grid/lotGeometry';
import type { Lot } from '../../src/domain/records';
import { ROLLER_NAME_PREFIXES } from '../../src/receiver/advertisedName';
import { classifyMeasurement } from '../../src/recording/sampleRules';
import type { AccountStorage } from '../../src/storage/accountStorage';
import { generateId } from '../../src/storage/generateId';
import { FakeClock } from '../fakes/FakeClock';
import { FakeRecordingPhone } from '../fakes/FakeRecordingPhone';
import type { FakePeripheral } from '../fakes/FakePeripheral';
import { seedLayer, seedLot, seedProject } from '../fixtures/recordFixtures';
import { encodeSentence } from '../simulator/nmeaEncoder';
import type { LotFile } from './lotFile';
import type { ReceiverLog } from './receiverLog';

// They connect a receiver whose log has no `PRLMI`, without consuming an epoch of that log.
const EMPTY_IDENTITY_BYTES = strToU8(encodeSentence('PRLMI,,,,,,'));
const TEXT_SENTENCE_BYTES = strToU8(encodeSentence('GPTXT,01,01,02,replay'));

/** Longer than every timeout of the recorder. The rest of a longer gap passes without timers. */
const MAX_TIMED_GAP_MS = 15_000;

export interface ReplayResult {
  phone: FakeRecordingPhone;
  lot: Lot;
  droppedSampleCount: number;
}

function seedLotFile(storage: AccountStorage, { lotFields, layerKind, spotTests }: LotFile): Lot {
  const project = seedProject(storage, { name: 'Log replay', site: '', client: '' });
  const layer = seedLayer(storage, {
    projectId: project.id,
    name: 'Replayed layer',
    kind: layerKind,
    material: '',
  });
  const lot = seedLot(storage, lotFields, layer);
  // The lot file gives spot tests no location.
  const location = createLotGeometry(lot).unprojectPoint({ x: 0, y: 0 });
  for (const { referenceValue, rollerValue } of spotTests) {
    storage.repository.createRecord('spotTests', {
      lotId: lot.id,
      location,
      referenceValue,
      rollerValue,
      sessionIds: [],
    });
  }
  return lot;
}

/** Settings that the log lacks keep their default. */
async function connectReceiver(
  phone: FakeRecordingPhone,
  lot: Lot,
  log: ReceiverLog,
): Promise<FakePeripheral> {
  const { bluetoothClient, clock } = phone;
  const { connection } = phone.services;
  const name = log.hasMachineReadings
    ? `${ROLLER_NAME_PREFIXES[lot.machineType]}Roller`
    : 'GNSS receiver';
  const peripheral = bluetoothClient.addPeripheral({
    peripheralId: generateId(),
    name,
    rssiDbm: null,
  });
  connection.connectMachine(peripheral.advertisement);
  await clock.advanceTime(0);
  peripheral.sendBytes(
    log.identityBytes ?? (log.hasMachineReadings ? EMPTY_IDENTITY_BYTES : TEXT_SENTENCE_BYTES),
  );
  connection.saveMachineSettings({
    stiffnessUnit: log.hasMachineReadings ? lot.stiffnessUnit : null,
  });
  return peripheral;
}

async function recordSession(
  phone: FakeRecordingPhone,
  lot: Lot,
  log: ReceiverLog,
  laneIndex: number,
): Promise<void> {
  const { clock } = phone;
  const { recorder } = phone.services;
  clock.setUnixTimeMs(log.startTimeMs ?? clock.getUnixTimeMs());
  const peripheral = await connectReceiver(phone, lot, log);
  await recorder.startRecording(lot.id);
  recorder.selectLane(laneIndex);
  for (const { delayMs, bytes } of log.bursts) {
    clock.skipTime(Math.max(0, delayMs - MAX_TIMED_GAP_MS));
    await clock.advanceTime(Math.min(delayMs, MAX_TIMED_GAP_MS));
    peripheral.sendBytes(bytes);
  }
  // The end of the link makes the decoder emit an incomplete last epoch.
  peripheral.dropLink();
  await recorder.stopRecording();
}

/** Records each log as one session of a new lot. */
export async function replayLogs(
  lotFile: LotFile,
  logs: ReceiverLog[],
  laneNumber = 1,
): Promise<ReplayResult> {
  const laneCount = lotFile.lotFields.laneCount ?? 1;
  if (laneNumber > laneCount) {
    throw new Error(`--lane-number must be in 1..${laneCount}, received ${laneNumber}`);
  }
  const phone = new FakeRecordingPhone(new FakeClock(Date.now()));
  const lot = seedLotFile(phone.storage, lotFile);
  let droppedSampleCount = 0;
  phone.services.connection.watchMeasurements(measurement => {
    if (classifyMeasurement(measurement, lot.mode) === 'droppedForAccuracy') {
      droppedSampleCount++;
    }
  });
  for (const log of logs) {
    await recordSession(phone, lot, log, laneNumber - 1);
  }
  return { phone, lot, droppedSampleCount };
}
