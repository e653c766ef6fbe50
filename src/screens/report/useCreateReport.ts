import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Lot } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useAppServices } from '../../hooks/useAppServices';
import { useProgressTask } from '../../hooks/useProgressTask';
import { issueReport } from '../../report/issueReport';
import type { TaskControls } from '../../report/longTask';
import { useReportOptions } from './reportHooks';
import { useShareReport } from './useShareReport';

interface ReportCreation {
  /** Null while no report is being created. */
  progressRatio: number | null;
  createReport(): Promise<void>;
}

export function useCreateReport(
  lot: Lot,
  mapImageRef: RefObject<View | null>,
  onCreated: () => void,
): ReportCreation {
  const platform = useAppServices();
  const { storage } = useAccountServices();
  const reportOptions = useReportOptions(lot.id);
  const shareReport = useShareReport(lot);
  const { progressRatio, runTask } = useProgressTask();

  async function issueAndShareReport(controls: TaskControls): Promise<void> {
    const report = await issueReport(lot.id, {
      ...reportOptions,
      ...controls,
      platform,
      storage,
      captureMapImage: outputPath => platform.viewCapturer.capturePng(mapImageRef, outputPath),
    });
    onCreated();
    await shareReport(report);
  }

  return { progressRatio, createReport: () => runTask(issueAndShareReport) };
}
