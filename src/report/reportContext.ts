import type { ColorThresholds } from '../domain/settings';
import type { CellAnalysis } from '../domain/verification/analyzeCells';
import type { Localization } from '../i18n/localization';
import type { YieldWhenDue } from '../platform/timeSlicer';
import type { ReportInputs } from './reportInputs';

/** What distinguishes two reports of the same inputs. */
export interface ReportIssue {
  /** Null in a draft. */
  revisionNumber: number | null;
  authorName: string;
  issuedAtMs: number;
  /** True while samples of a completed session are not on this device. */
  hasMissingSamples?: boolean;
}

/** The argument of every section. */
export interface ReportContext extends CellAnalysis {
  inputs: ReportInputs;
  localization: Localization;
  issue: ReportIssue;
  thresholds: ColorThresholds;
  yieldWhenDue: YieldWhenDue;
}
