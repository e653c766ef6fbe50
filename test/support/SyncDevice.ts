import { QueryClient } from '@tanstack/react-query';
import { createFakeBackend } from '../../dev/fakes/createFakeBackend';
import { FakeDevice } from '../../dev/fakes/FakeDevice';
import { FakeServer } from '../../dev/fakes/FakeServer';
import { TEST_ACCOUNT } from '../../dev/fixtures/accountFixtures';
import { createFakeStoragePlatform } from '../../dev/fixtures/storageFixtures';
import { COLLECTION_NAMES } from '../../src/domain/collections';
import { getReportFileKey, getReportFilePath } from '../../src/domain/reportFiles';
import { createSyncService } from '../../src/networking/sync/syncService';
import { createAccountStorage } from '../../src/storage/accountStorage';
import { generateId } from '../../src/storage/generateId';

/** The storage and the sync service of one phone. Its triggers are off until `syncService.startSync`. */
export class SyncDevice {
  constructor({ platform, backend, userId }) {
    Object.assign(this, { platform, backend, userId });
    this.openAccount();
  }

  get status() {
    return this.syncService.statusStore.getState();
  }

  openAccount() {
    const { platform, backend, userId } = this;
    this.storage = createAccountStorage(platform, userId);
    this.repository = this.storage.repository;
    this.syncService = createSyncService({
      platform,
      storage: this.storage,
      backend,
      queryClient: new QueryClient(),
    });
  }

  async stopProcess() {
    this.syncService.stopSync();
    await this.storage.stopBackgroundWork();
    await this.syncService.waitUntilIdle();
  }

  async restartProcess() {
    await this.stopProcess();
    this.openAccount();
  }

  async syncOnce() {
    await this.syncService.syncNow();
    await this.syncService.waitUntilIdle();
  }

  /** Applies `fault` to the calls of `route` that follow the first `successCount`. */
  injectFault(route, fault, successCount = 0) {
    let callCount = 0;
    this.backend.network.selectFault = request =>
      request.endpointName.includes(route) && ++callCount > successCount ? fault : null;
  }

  clearFault() {
    this.backend.network.selectFault = () => null;
  }

  getRecordsById() {
    const records = COLLECTION_NAMES.flatMap(collection => this.repository.listRecords(collection));
    return Object.fromEntries(records.map(record => [record.id, record]));
  }

  async appendSamples(session, samples) {
    const writer = this.storage.sampleStore.openWriter(session.id);
    samples.forEach(sample => writer.appendSample(sample));
    await writer.flushSamples();
  }

  async readSampleFile(session) {
    const { sampleStore } = this.storage;
    const byteCount = await sampleStore.getByteCount(session.id);
    return Buffer.from(
      byteCount === 0 ? [] : await sampleStore.readFileBytes(session.id, 0, byteCount),
    );
  }

  async loadSummary(lot) {
    return (await this.storage.compactionService.loadLot(lot.id)).summary;
  }

  getReportPath(report, extension) {
    return getReportFilePath(this.storage.accountDirectory, report.id, extension);
  }

  readReportFile(report, extension) {
    return Buffer.from(this.platform.fileSystem.getContent(this.getReportPath(report, extension)));
  }

  async createReport(lot, bytesByExtension) {
    const id = generateId();
    for (const [extension, bytes] of Object.entries(bytesByExtension)) {
      await this.platform.fileSystem.appendBytes(this.getReportPath({ id }, extension), bytes);
    }
    const fields = {
      lotId: lot.id,
      revisionNumber: 1,
      inputDigest: 'digest',
      verdict: null,
      lotCompliancePct: null,
      requiredCompliancePct: lot.requiredCompliancePct,
      fileUri: getReportFileKey(id, 'pdf'),
      remoteKey: null,
      uploadState: 'pending',
    };
    return this.repository.createRecord('reports', fields, id);
  }
}

/** Devices of one account on one in-memory server. */
export function createSyncDevices(deviceCount, backendOptions = {}) {
  const server = new FakeServer();
  return Array.from({ length: deviceCount }, () => {
    const platform = { ...createFakeStoragePlatform(), device: new FakeDevice() };
    const backend = createFakeBackend({ ...platform, server, ...backendOptions });
    backend.authClient.setSignedInUserId(TEST_ACCOUNT.id);
    return new SyncDevice({ platform, backend, userId: TEST_ACCOUNT.id });
  });
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.syncOnce();
  }
}
