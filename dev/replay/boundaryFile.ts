import { readBoundaryFile } from '../../src/domain/boundaryImport/readBoundaryFile';
import type { LatLng } from '../../src/domain/geometry/types';
import { formatImportProblem } from '../../src/i18n/formatImportProblem';
import { createTestLocalization } from '../fixtures/localizationFixtures';

/** Throws where the app would ask the user to choose. */
export function parseBoundary(bytes: Uint8Array): LatLng[] {
  const result = readBoundaryFile(bytes);
  if ('problem' in result) {
    throw new Error(formatImportProblem(result.problem, createTestLocalization()));
  }
  const { candidates } = result;
  if (candidates.length === 1) {
    return candidates[0].points;
  }
  throw new Error(
    candidates[0].columnOrder
      ? 'the column order is ambiguous; add a header row that names latitude and longitude'
      : `expected one polygon, found ${candidates.length}`,
  );
}
