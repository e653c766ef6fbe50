import type { ColorThresholds } from '../domain/settings';
import type { Clock } from '../platform/clock';
import type { Unsubscribe } from '../platform/subscription';
import { createTaskQueue } from '../platform/taskQueue';
import type { AccountStorage } from '../storage/accountStorage';
import type { BackgroundService } from './backgroundService';
import type { MachineConnection } from './machineConnection';
import { MeasurementProcessor } from './MeasurementProcessor';
import { createRecorderStores } from './recorderStores';
import { SessionController } from './SessionController';
import type { Recorder } from './types';

interface RecorderOptions {
  clock: Clock;
  storage: AccountStorage;
  connection: MachineConnection;
  backgroundService: BackgroundService;
  getColorThresholds(): ColorThresholds;
}

export function createRecorder(options: RecorderOptions): Recorder {
  const { clock, storage, connection, backgroundService, getColorThresholds } = options;
  const { store, liveStore } = createRecorderStores();
  const context = { clock, storage, store, liveStore };
  const controller = new SessionController(context, connection, backgroundService);
  const processor = new MeasurementProcessor(context, getColorThresholds);
  const enqueueCommand = createTaskQueue();

  const subscriptions: Unsubscribe[] = [
    connection.watchMeasurements(measurement =>
      processor.processMeasurement(measurement, controller.getActiveSession()),
    ),
    connection.watchTicks(() => processor.checkTimeouts()),
    connection.store.subscribe(({ status }, previous) => {
      if (status !== previous.status) {
        processor.setSourceStatus(status);
      }
      controller.applyConnectionState();
      enqueueCommand(async () => controller.isSessionOutdated() && controller.resumeSession());
    }),
    storage.repository.watchChanges(() => {
      if (controller.getActiveSession()?.isEndedRemotely()) {
        enqueueCommand(() => controller.closeRemotelyEndedSession());
      }
    }),
    store.subscribe(({ recording }, previous) => {
      const lot = controller.getActiveSession()?.getLot();
      if (lot && recording !== null && recording !== previous.recording) {
        backgroundService.updateNotification(lot.name, recording.pauseReason);
      }
    }),
  ];

  function selectLane(laneIndex: number): void {
    const activeSession = controller.getActiveSession();
    const laneCount = activeSession?.getLot().laneCount ?? Infinity;
    if (laneIndex < 0 || laneIndex >= laneCount) {
      throw new RangeError(`laneIndex must be in 0..${laneCount - 1}, received ${laneIndex}`);
    }
    activeSession?.writer.setLaneLocation({ laneIndex });
    store.setState({ laneIndex });
  }

  function setLaneDistance(laneDistanceM: number): void {
    const writer = controller.getActiveSession()?.writer;
    writer?.setLaneLocation({ laneDistanceM });
    writer?.startSegment();
    liveStore.setState({ laneDistanceM });
    store.setState({ isLaneDistanceUnconfirmed: false });
  }

  controller.recoverSession();
  return {
    store,
    liveStore,
    startRecording: lotId => enqueueCommand(() => controller.startSession(lotId)),
    pauseRecording() {
      controller.getActiveSession()?.pauseSession('manual');
    },
    resumeRecording: () => enqueueCommand(() => controller.resumeSession()),
    stopRecording: () => enqueueCommand(() => controller.stopSession()),
    selectLane,
    setLaneDistance,
    confirmLaneDistance: () => store.setState({ isLaneDistanceUnconfirmed: false }),
    flipDirection() {
      processor.flipDirection();
      // The drum moves to the other side of the antenna without rolling there.
      controller.getActiveSession()?.writer.startSegment();
    },
    dismissRemoteEnd: () => store.setState({ remotelyEndedLotId: null }),
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      return enqueueCommand(() => controller.interruptSession());
    },
  };
}
