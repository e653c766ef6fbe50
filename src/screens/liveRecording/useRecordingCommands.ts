import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../hooks/useAction';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecorder } from '../../hooks/useRecorder';
import { useRepository } from '../../hooks/useRecords';
import type { RecorderFailure } from '../../recording/types';
import type { RouteProps } from '../../routes/types';
import { useTrainingRun } from './training/useTrainingRun';

interface RecordingCommands {
  openConnection(): void;
  switchLot(otherLotId: string): void;
  startRecording(): Promise<void>;
  startTrainingRun(): Promise<void>;
  resumeRecording(): Promise<void>;
  stopRecording(): Promise<void>;
  stopTrainingRun(): Promise<void>;
}

/** Runs the commands of the recorder, and shows a failure or the screen that resolves it. */
export function useRecordingCommands(lotId: string): RecordingCommands {
  const { t } = useLocalization();
  const navigation = useNavigation<RouteProps<'LiveRecording'>['navigation']>();
  const recorder = useRecorder();
  const repository = useRepository();
  const trainingRun = useTrainingRun(lotId);

  function openConnection(): void {
    navigation.navigate('MachineConnection', { lotId });
  }

  async function runCommand(
    command: Promise<RecorderFailure | null>,
    onSuccess?: () => void,
  ): Promise<void> {
    const failure = await command;
    if (failure === null) {
      onSuccess?.();
    } else if (failure === 'notConnected' || failure === 'permissionMissing') {
      openConnection();
    } else {
      showToast('error', t(`live.failure.${failure}`));
    }
  }

  function createTrainingRun(): void {
    const { recording } = recorder.store.getState();
    if (recording !== null) {
      repository.createRecord('trainingRuns', {
        lotId,
        sessionId: recording.sessionId,
        softSpotLocations: [],
        estimatedPassCount: null,
        isEstimatedReady: null,
      });
    }
  }

  /** A training run continues when a change of the machine starts a new session. */
  function updateTrainingSession(): void {
    const sessionId = recorder.store.getState().recording?.sessionId;
    if (trainingRun && sessionId && sessionId !== trainingRun.sessionId) {
      repository.updateRecord('trainingRuns', trainingRun.id, { sessionId });
    }
  }

  function openResult(): void {
    navigation.popTo('LotResult', { lotId });
  }

  function openComparison(): void {
    openResult();
    navigation.navigate('Training', { lotId });
  }

  return {
    openConnection,
    switchLot: otherLotId => navigation.setParams({ lotId: otherLotId }),
    startRecording: () => runCommand(recorder.startRecording(lotId)),
    startTrainingRun: () => runCommand(recorder.startRecording(lotId), createTrainingRun),
    resumeRecording: () => runCommand(recorder.resumeRecording(), updateTrainingSession),
    stopRecording: () => runCommand(recorder.stopRecording(), openResult),
    stopTrainingRun: () => runCommand(recorder.stopRecording(), openComparison),
  };
}
