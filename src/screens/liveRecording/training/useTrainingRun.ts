import type { TrainingRun } from '../../../domain/records';
import { useChildRecords } from '../../../hooks/useRecords';
import { useLotRecording } from '../useLotRecording';

/** The run of the active session. As a record, it keeps the map hidden after a restart. */
export function useTrainingRun(lotId: string): TrainingRun | undefined {
  const sessionId = useLotRecording(lotId)?.sessionId;
  return useChildRecords('trainingRuns', lotId).find(run => run.sessionId === sessionId);
}
