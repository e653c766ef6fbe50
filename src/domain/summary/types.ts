export interface Statistics {
  min: number;
  mean: number;
  max: number;
}

export interface PassEvaluation {
  passNumber: number;
  meanStiffness: number;
  /** Area of the cells with a valid reading on this pass. */
  areaM2: number;
}

export interface SessionSummary {
  sessionId: string;
  sampleCount: number;
  firstSampleMs: number | null;
  lastSampleMs: number | null;
  recordingTimeS: number;
  /** Pauses, link losses and intervals above 3 s. */
  gapCount: number;
  gapTimeS: number;
  medianAccuracyM: number | null;
  damagedBlockCount: number;
  /** True when the stiffness unit of the session differs from that of the lot. */
  isStiffnessIgnored: boolean;
}

/** Figures over the covered cells. Percentages are unrounded, on a 0..100 scale. */
export interface CellSummary {
  coveredCellCount: number;
  coveredAreaM2: number;
  cellCountByPassCount: Record<number, number>;
  compliancePct: number | null;
  coveragePct: number | null;
  lotCompliancePct: number | null;
  stiffnessMetPct: number | null;
  passesMetPct: number | null;
  temperatureMetPct: number | null;
  stiffness: Statistics | null;
  stiffnessStandardDeviation: number | null;
  passCount: Statistics | null;
  tempC: Statistics | null;
  stiffnessChangePct: Statistics | null;
  lastPassChangePct: Statistics | null;
}

/** Figures over the samples. */
export interface SampleSummary {
  speedKmh: Statistics | null;
  frequencyHz: Statistics | null;
  amplitudeMm: Statistics | null;
  jumpPct: Statistics | null;
  sampleCount: number;
  recordingTimeS: number;
  medianAccuracyM: number | null;
  /** Sessions that are not excluded, in order of their first sample. */
  sessions: SessionSummary[];
}

/** Null means not measured or not applicable. */
export interface LotSummary extends CellSummary, SampleSummary {
  passEvaluations: PassEvaluation[];
}
