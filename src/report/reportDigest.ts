import stringifyCanonically from 'fast-json-stable-stringify';
import { strToU8 } from 'fflate';
import type { RecordMetadata } from '../domain/records';
import { calculateChecksum } from '../storage/blocks/checksum';
import type { ReportInputs } from './reportInputs';

function omitUpdateTime(record: RecordMetadata): object {
  return { ...record, updatedAt: undefined };
}

function indexById(records: readonly RecordMetadata[]): object {
  return Object.fromEntries(records.map(record => [record.id, omitUpdateTime(record)]));
}

/**
 * Eight hexadecimal digits that depend on neither the order of records and keys nor any setting.
 * Sample files are append-only, so the number of samples that were read identifies their content.
 */
export function calculateReportDigest(inputs: ReportInputs): string {
  const { project, layer, lot, summary } = inputs;
  const json = stringifyCanonically([
    [project.name, project.site, project.client, project.notes],
    [layer.name, layer.kind, layer.material, layer.thicknessCm],
    omitUpdateTime(lot),
    [inputs.sessions, inputs.exclusions, inputs.spotTests].map(indexById),
    Object.fromEntries(summary.sessions.map(session => [session.sessionId, session.sampleCount])),
  ]);
  return (calculateChecksum(strToU8(json)) >>> 0).toString(16).padStart(8, '0').toUpperCase();
}
