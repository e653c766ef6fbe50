import type { Lot, Machine } from '../domain/records';
import { ActiveSession, type SessionContext } from './ActiveSession';
import type { BackgroundService } from './backgroundService';
import type { MachineConnection } from './machineConnection';
import { createSessionRecord, findUnfinishedSession } from './sessionRecords';
import { tryWrite } from './tryWrite';
import type { RecorderFailure } from './types';

type CommandResult = RecorderFailure | null;

/** The life cycle of the active session. The owner must serialize the asynchronous methods. */
export class SessionController {
  private activeSession: ActiveSession | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly connection: MachineConnection,
    private readonly backgroundService: BackgroundService,
  ) {}

  getActiveSession(): ActiveSession | null {
    return this.activeSession;
  }

  /** Reopens the session that was active when the process ended. */
  recoverSession(): void {
    const { storage } = this.context;
    const session = findUnfinishedSession(storage);
    const lot = session && storage.repository.getRecord('lots', session.lotId);
    if (session && lot) {
      this.activeSession = new ActiveSession(this.context, session, lot);
      this.activeSession.pauseSession('interrupted');
    }
  }

  async startSession(lotId: string): Promise<CommandResult> {
    if (this.activeSession !== null) {
      return this.activeSession.session.lotId === lotId ? this.resumeSession() : 'otherLotActive';
    }
    const { clock, storage } = this.context;
    const lot = storage.repository.getRecord('lots', lotId);
    if (lot === undefined) {
      throw new Error(`collection lots has no record with id ${lotId}`);
    }
    const machine = this.getConnectedMachine();
    if (machine === null) {
      return 'notConnected';
    }
    const failure = await this.startService(lot, machine);
    if (failure !== null) {
      return failure;
    }
    const session = tryWrite(() =>
      createSessionRecord(storage, lotId, machine, clock.getUnixTimeMs()),
    );
    if (session === null) {
      await this.backgroundService.stopService();
      return 'storageFull';
    }
    this.activeSession = new ActiveSession(this.context, session, lot);
    return this.enterRecording(this.activeSession);
  }

  async resumeSession(): Promise<CommandResult> {
    const { activeSession } = this;
    if (activeSession === null || activeSession.isRecording()) {
      return null;
    }
    const machine = this.getConnectedMachine();
    if (machine?.id !== activeSession.session.machineId) {
      return 'notConnected';
    }
    if (!(await activeSession.writer.flushSamples())) {
      return 'storageFull';
    }
    const failure = await this.startService(activeSession.getLot(), machine);
    return failure ?? this.enterRecording(activeSession);
  }

  async stopSession(): Promise<CommandResult> {
    const { activeSession } = this;
    if (activeSession !== null && !(await activeSession.completeSession())) {
      await activeSession.pauseSession('storageFull');
      return 'storageFull';
    }
    await this.releaseResources();
    return null;
  }

  /** Stores the buffered samples of a session that another device has ended. */
  async closeRemotelyEndedSession(): Promise<void> {
    const { activeSession } = this;
    if (activeSession?.isEndedRemotely()) {
      await activeSession.completeSession();
      this.context.store.setState({ remotelyEndedLotId: activeSession.session.lotId });
      await this.releaseResources();
    }
  }

  /** Leaves the session paused for the next `recoverSession`. */
  async interruptSession(): Promise<void> {
    await this.activeSession?.pauseSession('interrupted');
    await this.releaseResources();
  }

  /** Pauses on a link loss, and resumes only that pause. */
  applyConnectionState(): void {
    const { activeSession } = this;
    if (activeSession?.isRecording() && !this.isReceiving(activeSession)) {
      activeSession.pauseSession('linkLost');
    } else if (activeSession?.isAwaitingLink() && this.isReceiving(activeSession)) {
      activeSession.resumeSession();
    }
  }

  private isReceiving({ session }: ActiveSession): boolean {
    const { status, machine } = this.connection.store.getState();
    return status === 'connected' && machine?.id === session.machineId;
  }

  /** A machine that is reconnecting counts: the session then resumes when the link returns. */
  private getConnectedMachine(): Machine | null {
    const { status, machine } = this.connection.store.getState();
    return status === 'connected' || status === 'reconnecting' ? machine : null;
  }

  private startService(lot: Lot, machine: Machine): Promise<CommandResult> {
    return this.backgroundService.startService(lot.name, machine.dataSource !== 'phone');
  }

  private enterRecording(activeSession: ActiveSession): CommandResult {
    if (this.isReceiving(activeSession)) {
      return activeSession.resumeSession() ? null : 'storageFull';
    }
    activeSession.pauseSession('linkLost');
    return null;
  }

  private async releaseResources(): Promise<void> {
    this.activeSession?.closeSession();
    this.activeSession = null;
    this.connection.disconnectMachine();
    await this.backgroundService.stopService();
  }
}
