import fc from 'fast-check';
import {
  COMPACTOR_SETTINGS,
  seedLayer,
  seedLot,
  seedProject,
} from '../../dev/fixtures/recordFixtures';
import { BASE_SAMPLE, seedSessionRecord } from '../../dev/fixtures/sessionFixtures';
import { EditLedger } from './EditLedger';
import { syncInOrder } from './SyncDevice';

const RANDOM_NUMBER_COUNT = 10_000;
const MAX_SETTLE_ROUND_COUNT = 20;
const FAULTS = ['lostRequest', 'lostReply', 'duplicate', 'delayedRequest', 'serverError'];
const TEXT_FIELD_NAMES = { projects: 'notes', lots: 'trainerNote' };

/** Users who edit, record and delete on several devices over a faulty network. */
export class RandomEditScenario {
  ledger = new EditLedger();
  editCount = 0;
  resolvedConflictCount = 0;
  drawCount = 0;

  constructor(devices, seed) {
    this.devices = devices;
    this.randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: RANDOM_NUMBER_COUNT });
  }

  drawInteger(limit) {
    return this.randomNumbers[this.drawCount++ % RANDOM_NUMBER_COUNT] % limit;
  }

  drawItem(items) {
    return items[this.drawInteger(items.length)];
  }

  drawRecord(device, collection, predicate = () => true) {
    return this.drawItem(device.repository.listRecords(collection).filter(predicate));
  }

  /** Each edit returns the records that it wrote; none when the device has nothing to edit. */
  createLot = device => {
    const { storage } = device;
    const project =
      (this.drawInteger(4) && this.drawRecord(device, 'projects')) || seedProject(storage);
    const existingLayer = this.drawRecord(
      device,
      'layers',
      ({ projectId }) => projectId === project.id,
    );
    const layer =
      (this.drawInteger(2) && existingLayer) || seedLayer(storage, { projectId: project.id });
    return [layer, seedLot(storage, { trainerNote: `#${this.editCount}` }, layer)];
  };

  editText = device => {
    const [collection, fieldName] = this.drawItem(Object.entries(TEXT_FIELD_NAMES));
    const record = this.drawRecord(device, collection);
    const changes = { [fieldName]: `${record?.[fieldName]}#${this.editCount}` };
    return record ? [device.repository.updateRecord(collection, record.id, changes)] : [];
  };

  moveLot = device => {
    const lot = this.drawRecord(device, 'lots');
    const layer = this.drawRecord(
      device,
      'layers',
      ({ projectId }) => projectId === lot?.projectId,
    );
    return lot ? [device.repository.updateRecord('lots', lot.id, { layerId: layer.id })] : [];
  };

  connectMachine = ({ repository }) => {
    const lastConnectedAt = new Date(this.editCount).toISOString();
    return [repository.createRecord('machines', { ...COMPACTOR_SETTINGS, lastConnectedAt }, 'R-1')];
  };

  findActiveSession(device) {
    const { installationId } = device.storage;
    return device.repository
      .listRecords('sessions')
      .find(session => session.installationId === installationId && session.state !== 'completed');
  }

  stopRecording = device => {
    const session = this.findActiveSession(device);
    return session
      ? [device.repository.updateRecord('sessions', session.id, { state: 'completed' })]
      : [];
  };

  recordSamples = async device => {
    const lot = this.drawRecord(device, 'lots');
    if (!lot) {
      return [];
    }
    const session = this.findActiveSession(device) ?? seedSessionRecord(device.storage, lot);
    await device.appendSamples(session, [{ ...BASE_SAMPLE, stiffness: this.editCount }]);
    this.ledger.addSampleFile(session, await device.readSampleFile(session));
    return [session];
  };

  deleteRecord = async device => {
    const { repository } = device;
    const collection = this.drawItem(['projects', 'layers', 'layers', 'lots', 'lots']);
    const record = this.drawRecord(
      device,
      collection,
      ({ id }) => !repository.hasActiveSession(collection, id),
    );
    if (!record) {
      return [];
    }
    await this.ledger.discardLocalSubtree(device, { collection, id: record.id });
    repository.deleteRecord(collection, record.id);
    return [record];
  };

  async applyRandomEdit(device) {
    const { createLot, editText, recordSamples } = this;
    const frequentEdits = [createLot, editText, editText, recordSamples];
    const rareEdits = [this.moveLot, this.connectMachine, this.stopRecording, this.deleteRecord];
    const records = await this.drawItem([
      ...frequentEdits,
      ...frequentEdits,
      ...rareEdits,
      this.deleteRecord,
    ])(device);
    records.forEach(record => this.ledger.addRecord(record));
    this.editCount += Math.sign(records.length);
  }

  async resolveRandomConflict(device) {
    const change = this.drawItem(device.status.conflicts);
    if (!change) {
      return;
    }
    const isLocalKept = this.drawInteger(2) === 0 || device.syncService.hasOwnActiveSession(change);
    const remoteRecord = change.conflict.record;
    if (change.kind === 'deletion') {
      if (isLocalKept) {
        this.ledger.discardWholeSubtree(change);
      }
    } else if (isLocalKept) {
      this.ledger.discardVersion(remoteRecord, change.record);
    } else if (remoteRecord === null) {
      await this.ledger.discardLocalSubtree(device, change);
    } else {
      this.ledger.discardVersion(change.record, remoteRecord);
    }
    device.syncService.resolveConflict(change, isLocalKept ? 'local' : 'remote');
    await device.syncService.waitUntilIdle();
    this.resolvedConflictCount++;
  }

  async runEdits(totalEditCount) {
    for (const { backend } of this.devices) {
      backend.network.selectFault = () =>
        this.drawInteger(4) === 0 ? this.drawItem(FAULTS) : null;
    }
    while (this.editCount < totalEditCount) {
      const device = this.drawItem(this.devices);
      const percentile = this.drawInteger(100);
      if (percentile < 60) {
        await this.applyRandomEdit(device);
      } else if (percentile < 82) {
        await device.syncOnce();
      } else if (percentile < 92) {
        await this.resolveRandomConflict(device);
      } else if (percentile < 96) {
        await device.backend.network.deliverDelayedRequests();
      } else {
        await device.restartProcess();
      }
    }
  }

  /** Syncs without faults and resolves conflicts until no device has pending work. */
  async settleDevices() {
    for (const device of this.devices) {
      device.clearFault();
      this.stopRecording(device);
    }
    for (let roundIndex = 0; roundIndex < MAX_SETTLE_ROUND_COUNT; roundIndex++) {
      await syncInOrder(...this.devices, ...this.devices);
      if (this.devices.every(({ status }) => status.pendingCount === 0)) {
        return syncInOrder(...this.devices);
      }
      for (const device of this.devices) {
        while (device.status.conflicts.length > 0) {
          await this.resolveRandomConflict(device);
        }
      }
    }
    throw new Error(`devices have pending work after ${MAX_SETTLE_ROUND_COUNT} rounds`);
  }
}
