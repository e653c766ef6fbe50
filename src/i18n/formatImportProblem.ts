import {
  MAX_IMPORT_POLYGON_COUNT,
  MAX_IMPORT_SIZE_MB,
} from '../domain/boundaryImport/readBoundaryFile';
import type { ImportProblem } from '../domain/boundaryImport/types';
import { formatViolation } from './formatViolation';
import type { Localization } from './localization';

export function formatImportProblem(problem: ImportProblem, localization: Localization): string {
  const { t } = localization;
  switch (problem.code) {
    case 'invalidBoundary':
      return formatViolation({ code: problem.boundaryProblem }, localization);
    case 'fileTooLarge':
      return t('boundary.problem.fileTooLarge', { max: MAX_IMPORT_SIZE_MB });
    case 'tooManyPolygons':
      return t('boundary.problem.tooManyPolygons', { max: MAX_IMPORT_POLYGON_COUNT });
    case 'invalidRow':
    case 'distantRow':
    case 'surplusColumns':
      return t(`boundary.problem.${problem.code}`, {
        number: problem.lineNumber,
        text: problem.text,
      });
    default:
      return t(`boundary.problem.${problem.code}`);
  }
}
