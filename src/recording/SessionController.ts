import type { Lot, Machine } from '../domain/records';
import { ActiveSession, type SessionContext } from './ActiveSession';
import type { BackgroundService } from './backgroundService';
import type { MachineConnection } from './machineConnection';
import { clearSessionState } from './recorderStores';
import { createSessionRecord, findUnfinishedSession, isSessionMachine } from './sessionRecords';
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
    const lot = this.context.storage.repository.getRecord('lots', lotId);
    if (lot === undefined) {
      throw new Error(`collection lots has no record with id ${lotId}`);
    }
    const machine = this.getConnectedMachine();
    if (machine === null) {
      return 'notConnected';
    }
    return (await this.startService(lot, machine)) ?? this.openSession(lot, machine);
  }

  /** A session has one machine with fixed settings, so any other continues the lot in a new one. */
  async resumeSession(): Promise<CommandResult> {
    const { activeSession } = this;
    if (activeSession === null || activeSession.isRecording()) {
      return null;
    }
    const machine = this.getConnectedMachine();
    if (machine === null) {
      return 'notConnected';
    }
    if (!(await activeSession.writer.flushSamples())) {
      return 'storageFull';
    }
    const lot = activeSession.getLot();
    const failure = await this.startService(lot, machine);
    if (failure !== null) {
      return failure;
    }
    if (isSessionMachine(activeSession.session, machine)) {
      return this.enterRecording(activeSession);
    }
    return (await this.completeSession()) ?? this.openSession(lot, machine);
  }

  async stopSession(): Promise<CommandResult> {
    const failure = await this.completeSession();
    if (failure === null) {
      await this.releaseResources();
    }
    return failure;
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
    } else if (activeSession?.isAwaitingLink() && this.isOtherMachineSelected(activeSession)) {
      activeSession.pauseSession('manual');
    }
  }

  /** True when the link works, but the machine reports other settings than the session has. */
  isSessionOutdated(): boolean {
    const isConnected = this.connection.store.getState().status === 'connected';
    return isConnected && this.activeSession?.isAwaitingLink() === true;
  }

  private isReceiving({ session }: ActiveSession): boolean {
    const { status, machine } = this.connection.store.getState();
    return status === 'connected' && isSessionMachine(session, machine);
  }

  private isOtherMachineSelected({ session }: ActiveSession): boolean {
    const { status, machine } = this.connection.store.getState();
    return status === 'connecting' && machine?.id !== session.machineId;
  }

  /** A machine that is reconnecting counts: the session then resumes when the link returns. */
  private getConnectedMachine(): Machine | null {
    const { status, machine } = this.connection.store.getState();
    return status === 'connected' || status === 'reconnecting' ? machine : null;
  }

  private startService(lot: Lot, machine: Machine): Promise<CommandResult> {
    return this.backgroundService.startService(lot.name, machine.dataSource !== 'phone');
  }

  private async openSession(lot: Lot, machine: Machine): Promise<CommandResult> {
    const { clock, storage } = this.context;
    const session = tryWrite(() =>
      createSessionRecord(storage, lot.id, machine, clock.getUnixTimeMs()),
    );
    if (session === null) {
      this.closeSession();
      await this.backgroundService.stopService();
      return 'storageFull';
    }
    const previousSession = this.activeSession;
    this.activeSession = new ActiveSession(this.context, session, lot);
    previousSession?.closeLot();
    return this.enterRecording(this.activeSession);
  }

  private async completeSession(): Promise<CommandResult> {
    const { activeSession } = this;
    if (activeSession === null || (await activeSession.completeSession())) {
      return null;
    }
    await activeSession.pauseSession('storageFull');
    return 'storageFull';
  }

  private enterRecording(activeSession: ActiveSession): CommandResult {
    if (this.isReceiving(activeSession)) {
      return activeSession.resumeSession() ? null : 'storageFull';
    }
    activeSession.pauseSession('linkLost');
    return null;
  }

  private closeSession(): void {
    if (this.activeSession !== null) {
      this.activeSession.closeLot();
      this.activeSession = null;
      clearSessionState(this.context);
    }
  }

  private async releaseResources(): Promise<void> {
    this.closeSession();
    this.connection.disconnectMachine();
    await this.backgroundService.stopService();
  }
}
