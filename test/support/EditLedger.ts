import { getParentId } from '../../src/domain/collections';

function extractMarkers(value) {
  return JSON.stringify(value).match(/#\d+/g) ?? [];
}

/** Tracks which edits and samples must survive, because no user has knowingly discarded them. */
export class EditLedger {
  recordIdsByMarker = new Map();
  discardedMarkers = new Set();
  sampleFilesById = new Map();
  discardedByteCountsById = new Map();
  /** Includes former parents. */
  parentIdsById = new Map();

  addRecord(record) {
    const parentIds = this.parentIdsById.get(record.id) ?? [];
    this.parentIdsById.set(record.id, [...new Set([...parentIds, getParentId(record)])]);
    extractMarkers(record).forEach(marker => this.recordIdsByMarker.set(marker, record.id));
  }

  addSampleFile(session, bytes) {
    this.sampleFilesById.set(session.id, bytes);
  }

  discardVersion(discardedRecord, keptRecord) {
    const keptMarkers = extractMarkers(keptRecord);
    extractMarkers(discardedRecord)
      .filter(marker => !keptMarkers.includes(marker))
      .forEach(marker => this.discardedMarkers.add(marker));
  }

  discardSamples(sessionId, byteCount) {
    const previousCount = this.discardedByteCountsById.get(sessionId) ?? 0;
    this.discardedByteCountsById.set(sessionId, Math.max(previousCount, byteCount));
  }

  /** Discards only what `device` knows of. */
  async discardLocalSubtree(device, root) {
    const { tree, journal } = device.repository.replica;
    for (const target of tree.listSubtree(root)) {
      const conflict = journal.queue.getValue(target)?.conflict;
      this.discardVersion([target.record, conflict?.record], null);
      this.discardSamples(
        target.id,
        journal.sampleTransfers.getValue(target)?.remoteByteCount ?? 0,
      );
      this.discardSamples(target.id, await device.storage.sampleStore.getByteCount(target.id));
    }
  }

  /** For a user who confirms a deletion after its conflict. */
  discardWholeSubtree(root) {
    const isInSubtree = id => id === root.id || this.parentIdsById.get(id)?.some(isInSubtree);
    this.recordIdsByMarker.forEach(
      (id, marker) => isInSubtree(id) && this.discardedMarkers.add(marker),
    );
    this.sampleFilesById.forEach(
      (bytes, id) => isInSubtree(id) && this.discardSamples(id, bytes.length),
    );
  }

  async listLosses(device) {
    const presentMarkers = extractMarkers(device.getRecordsById());
    const losses = [...this.recordIdsByMarker.keys()].filter(
      marker => !this.discardedMarkers.has(marker) && !presentMarkers.includes(marker),
    );
    for (const [id, bytes] of this.sampleFilesById) {
      const isDiscarded = this.discardedByteCountsById.get(id) >= bytes.length;
      if (!isDiscarded && !bytes.equals(await device.readSampleFile({ id }))) {
        losses.push(`samples of ${id}`);
      }
    }
    return losses;
  }
}
