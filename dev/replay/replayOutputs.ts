import { appendFileSync, writeFileSync } from 'node:fs';
import type { Sample } from '../../src/domain/sample';
import { fitRegressionLine } from '../../src/domain/verification/regression';
import type { ReplayResult } from './replayLogs';

function formatSampleLine(sessionId: string, sampleIndex: number, sample: Sample): string {
  const { timestampMs, ...fields } = sample;
  const t = new Date(timestampMs).toISOString();
  return `${JSON.stringify({ id: `${sessionId}:${sampleIndex}`, sessionId, t, ...fields })}\n`;
}

export async function summarizeReplay({
  phone,
  lot,
  droppedSampleCount,
}: ReplayResult): Promise<Record<string, unknown>> {
  const { compactionService, repository } = phone.storage;
  const { summary } = await compactionService.loadLot(lot.id);
  return {
    sampleCount: summary.sampleCount,
    droppedSampleCount,
    recordingTimeS: summary.recordingTimeS,
    coveredCellCount: summary.coveredCellCount,
    maxPassCount: summary.passCount?.max ?? 0,
    cellCountByPassCount: summary.cellCountByPassCount,
    compliancePct: summary.compliancePct,
    coveragePct: summary.coveragePct,
    lotCompliancePct: summary.lotCompliancePct,
    meanStiffnessChangePct: summary.stiffnessChangePct?.mean ?? null,
    medianAccuracyM: summary.medianAccuracyM,
    calibration: fitRegressionLine(repository.listChildRecords('spotTests', lot.id)),
  };
}

/** Writes the content of the sample files as JSON lines. */
export async function writeSamples(
  { phone, lot }: ReplayResult,
  outputPath: string,
): Promise<void> {
  const { repository, sampleStore } = phone.storage;
  writeFileSync(outputPath, '');
  for (const session of repository.listChildRecords('sessions', lot.id)) {
    const reader = sampleStore.openReader(session.id);
    let sampleIndex = 0;
    for (let batch = await reader.readBatch(); batch !== null; batch = await reader.readBatch()) {
      const lines = batch.map(sample => formatSampleLine(session.id, sampleIndex++, sample));
      appendFileSync(outputPath, lines.join(''));
    }
  }
}
