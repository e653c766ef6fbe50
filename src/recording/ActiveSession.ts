import type { Lot, RecordFields, Session } from '../domain/records';
import type { Clock } from '../platform/clock';
import type { AccountStorage } from '../storage/accountStorage';
import type { LotCompaction, LotHandle } from '../storage/compaction/types';
import { NO_WARNINGS } from './recorderStores';
import { SessionWriter } from './SessionWriter';
import { tryWrite } from './tryWrite';
import type { LiveState, PauseReason, RecorderStores } from './types';

export interface SessionContext extends RecorderStores {
  clock: Clock;
  storage: AccountStorage;
}

/** The unfinished session of this device. It updates its record and the recorder stores. */
export class ActiveSession {
  readonly writer: SessionWriter;
  private readonly lotHandle: LotHandle;
  private pauseReason: PauseReason | null = 'interrupted';
  private isCompleting = false;

  constructor(
    private readonly context: SessionContext,
    readonly session: Session,
    private readonly initialLot: Lot,
  ) {
    const { clock, storage, store, liveStore } = context;
    this.lotHandle = storage.compactionService.openLot(initialLot.id);
    this.writer = new SessionWriter({
      clock,
      storage,
      session,
      mode: initialLot.mode,
      initialLaneLocation: {
        laneIndex: Math.min(store.getState().laneIndex, (initialLot.laneCount ?? 1) - 1),
        laneDistanceM: liveStore.getState().laneDistanceM,
      },
      onGap: () => this.requestLaneDistance(),
      onFlushFailure: () => this.handleFlushFailure(),
    });
    store.setState({ laneIndex: this.writer.getProgress().laneIndex, remotelyEndedLotId: null });
    liveStore.setState(this.getLiveProgress());
    this.requestLaneDistance();
  }

  getLot(): Lot {
    return this.context.storage.repository.getRecord('lots', this.session.lotId) ?? this.initialLot;
  }

  /** Null during a rebuild of the grid. */
  getCompaction(): LotCompaction | null {
    const state = this.lotHandle.store.getState();
    return state.status === 'ready' ? state.compaction : null;
  }

  getLiveProgress(): Omit<LiveState, 'sample'> {
    const { laneDistanceM, recordingTimeMs } = this.writer.getProgress();
    return { laneDistanceM, recordingTimeS: Math.floor(recordingTimeMs / 1000) };
  }

  isAwaitingLink(): boolean {
    return this.pauseReason === 'linkLost' && !this.isCompleting;
  }

  isRecording(): boolean {
    return this.pauseReason === null && !this.isCompleting;
  }

  /** Returns false when the record cannot be written. */
  resumeSession(): boolean {
    const isSaved = this.isEndedRemotely() || this.updateRecord({ state: 'recording' });
    this.setPauseReason(isSaved ? null : 'storageFull');
    return isSaved;
  }

  /** The pause takes effect at once. The promise resolves after the flush. */
  async pauseSession(reason: PauseReason): Promise<void> {
    if (this.isCompleting || this.isEndedRemotely()) {
      return;
    }
    this.setPauseReason(reason);
    this.requestLaneDistance();
    this.writer.startSegment();
    this.updateRecord({ state: 'paused' });
    await this.writer.flushSamples();
  }

  /**
   * Resolves to false when a write fails. After a `storageFull` pause, which has told the user,
   * the session completes without the samples that did not fit.
   */
  async completeSession(): Promise<boolean> {
    const wasStorageFull = this.pauseReason === 'storageFull';
    this.isCompleting = true;
    const isFlushed = await this.writer.flushSamples();
    const endMs = Math.max(this.context.clock.getUnixTimeMs(), Date.parse(this.session.startedAt));
    const endedAt = this.getRecord()?.endedAt ?? new Date(endMs).toISOString();
    if ((isFlushed || wasStorageFull) && this.updateRecord({ state: 'completed', endedAt })) {
      return true;
    }
    this.isCompleting = false;
    return false;
  }

  /** Whether a pull has completed or deleted the record. */
  isEndedRemotely(): boolean {
    return !this.isCompleting && (this.getRecord()?.state ?? 'completed') === 'completed';
  }

  closeLot(): void {
    this.isCompleting = true;
    this.lotHandle.closeLot();
  }

  private handleFlushFailure(): void {
    if (this.pauseReason !== 'storageFull') {
      this.pauseSession('storageFull');
    }
  }

  private setPauseReason(pauseReason: PauseReason | null): void {
    const { id: sessionId, lotId } = this.session;
    this.pauseReason = pauseReason;
    this.context.store.setState({
      recording: { sessionId, lotId, pauseReason },
      warnings: NO_WARNINGS,
    });
  }

  private requestLaneDistance(): void {
    this.context.store.setState({ isLaneDistanceUnconfirmed: this.initialLot.mode === 'lane' });
  }

  private getRecord(): Session | undefined {
    return this.context.storage.repository.getRecord('sessions', this.session.id);
  }

  private updateRecord(changes: Partial<RecordFields<'sessions'>>): boolean {
    const { sampleCount } = this.writer.getProgress();
    const record = this.getRecord();
    if (
      record === undefined ||
      (record.state === changes.state && record.sampleCount === sampleCount)
    ) {
      return true;
    }
    const { repository } = this.context.storage;
    const fields = { ...changes, sampleCount };
    return tryWrite(() => repository.updateRecord('sessions', record.id, fields)) !== null;
  }
}
