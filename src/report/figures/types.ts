import type { Session, SessionExclusion } from '../../domain/records';
import type { VerificationInput } from '../../domain/verification/verifyLot';

/** The input of every figure. The screens and the PDF print the same figures. */
export interface LotResults extends VerificationInput {
  /** Includes the excluded sessions. */
  sessions: readonly Session[];
  exclusions: readonly SessionExclusion[];
}

export interface Figure {
  label: string;
  value: string;
}

/** The first column holds the row labels. */
export interface FigureTable {
  columnLabels: string[];
  rows: string[][];
}
