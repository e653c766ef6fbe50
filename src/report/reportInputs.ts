import type { Layer, Project } from '../domain/records';
import { evaluateSpotTests } from '../domain/verification/spotTests';
import type { AccountStorage } from '../storage/accountStorage';
import type { LotCompaction } from '../storage/compaction/types';
import type { RecordRepository } from '../storage/records/recordRepository';
import type { LotResults } from './figures/types';

/** Everything that determines the content of a report or an export. */
export interface ReportInputs extends LotResults {
  project: Project;
  layer: Layer;
  compaction: LotCompaction;
}

export function readReportInputs(
  repository: RecordRepository,
  compaction: LotCompaction,
): ReportInputs {
  const { lot, summary } = compaction;
  const project = repository.getRecord('projects', lot.projectId);
  const layer = repository.getRecord('layers', lot.layerId);
  if (project === undefined || layer === undefined) {
    throw new Error(
      `project ${lot.projectId} or layer ${lot.layerId} of lot ${lot.id} does not exist`,
    );
  }
  return {
    project,
    layer,
    layerKind: layer.kind,
    lot,
    compaction,
    summary,
    sessions: repository.listChildRecords('sessions', lot.id),
    exclusions: repository.listChildRecords('sessionExclusions', lot.id),
    spotTests: evaluateSpotTests(repository.listChildRecords('spotTests', lot.id), compaction),
  };
}

/** Resolves to a snapshot that later edits and samples do not change. */
export async function loadReportInputs(
  { repository, compactionService }: AccountStorage,
  lotId: string,
): Promise<ReportInputs> {
  return readReportInputs(repository, await compactionService.loadLot(lotId));
}
