import type { LatLng } from '../geometry/types';
import type { BoundaryProblem } from '../geometry/validateBoundary';

export type ImportProblem =
  | {
      code:
        | 'fileTooLarge'
        | 'archive'
        | 'malformedFile'
        | 'noCoordinates'
        | 'tooManyPolygons'
        | 'tooManyElements'
        | 'packedAngles'
        | 'projectedCoordinates'
        | 'polygonWithHoles';
    }
  | { code: 'invalidRow' | 'distantRow' | 'surplusColumns'; lineNumber: number; text: string }
  | { code: 'invalidBoundary'; boundaryProblem: BoundaryProblem };

export type ColumnOrder = 'latitudeFirst' | 'longitudeFirst';

export interface ImportedRing {
  name: string;
  points: LatLng[];
  hasHoles?: boolean;
  /** Set when the file does not state the order; each possible order is then one ring. */
  columnOrder?: ColumnOrder;
}

export interface BoundaryCandidate extends ImportedRing {
  /** Null when `points` is a valid boundary. */
  problem: ImportProblem | null;
}

/** At least one candidate is valid. With several candidates the user chooses. */
export type ImportResult = { candidates: BoundaryCandidate[] } | { problem: ImportProblem };
