import type { LatLng } from './geometry/types';

export type LayerKind = 'asphalt' | 'earthwork';
export type MachineType = 'tandem' | 'compactor';
export type RecordingMode = 'area' | 'lane';
export type SessionState = 'recording' | 'paused' | 'completed';
export type LotStatus = 'planned' | SessionState;
export type SyncState = 'local' | 'synced' | 'conflict';
export type UploadState = 'pending' | 'uploaded' | 'failed';
export type Verdict = 'met' | 'notMet';

/** `roller` sends machine data, `gnssReceiver` positions only; `phone` uses no receiver. */
export type DataSource = 'roller' | 'gnssReceiver' | 'phone';

/** `plateLoadModulus` is in MN/m², `density` is the degree of compaction in %. */
export type ReferenceKind = 'plateLoadModulus' | 'density';

export interface LaneLocation {
  laneIndex: number;
  laneDistanceM: number;
}

/** A location that stays valid when the boundary of its lot changes. */
export type LotLocation = LatLng | LaneLocation;

/** All record timestamps are ISO 8601 strings in UTC. */
export interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface Project extends RecordMetadata {
  ownerId: string;
  name: string;
  site: string;
  client: string;
  notes: string;
  archived: boolean;
}

export interface Layer extends RecordMetadata {
  projectId: string;
  name: string;
  kind: LayerKind;
  material: string;
  thicknessCm: number;
  order: number;
}

export interface VerificationRules {
  gainLimitPct: number;
  looseningLimitPct: number;
  minWeakAreaM2: number;
  minSpotTestCount: number;
  minCorrelationCoefficient: number;
  standardDeviationFactor: number;
  referenceKind: ReferenceKind;
  requiredReferenceValue: number | null;
}

/** The status of a lot is not stored: `getLotStatus` derives it from the sessions. */
export interface Lot extends RecordMetadata {
  projectId: string;
  layerId: string;
  name: string;
  machineType: MachineType;
  mode: RecordingMode;
  /** Open ring: the first point is not repeated. Null on lane lots. */
  boundary: LatLng[] | null;
  laneCount: number | null;
  laneWidthM: number | null;
  laneLengthM: number | null;
  /** Null when the user excluded stiffness from the verdict. */
  targetStiffness: number | null;
  stiffnessUnit: string;
  /** Both limits are null when temperature does not apply or the user excluded it. */
  targetTempMin: number | null;
  targetTempMax: number | null;
  targetPasses: number;
  requiredCompliancePct: number;
  verificationRules: VerificationRules;
  isTraining: boolean;
  trainerNote: string;
}

export interface MachineSettings {
  name: string;
  type: MachineType;
  dataSource: DataSource;
  drumWidthM: number;
  /** Distance from the antenna forward to the drum. */
  antennaOffsetM: number;
  /** Null when the machine measures no stiffness. */
  stiffnessUnit: string | null;
}

export interface Machine extends RecordMetadata, MachineSettings {
  lastConnectedAt: string;
}

export interface Session extends RecordMetadata {
  lotId: string;
  machineId: string;
  /** Copy of the machine settings at `startedAt`. */
  machineSettings: MachineSettings;
  /** The installation that records the session. No other installation appends to it. */
  installationId: string;
  state: SessionState;
  startedAt: string;
  endedAt: string | null;
  /** Updated on each state change. The sample file is authoritative. */
  sampleCount: number;
}

/** Separate from `Session`, so that an exclusion never conflicts with the recording device. */
export interface SessionExclusion extends RecordMetadata {
  lotId: string;
  sessionId: string;
  reason: string;
}

export interface SpotTest extends RecordMetadata {
  lotId: string;
  location: LotLocation;
  referenceValue: number;
  rollerValue: number;
  /** The sessions whose samples were included when `rollerValue` was taken. */
  sessionIds: string[];
}

/** The perception of a driver who recorded `sessionId` with the map and values hidden. */
export interface TrainingRun extends RecordMetadata {
  lotId: string;
  sessionId: string;
  softSpotLocations: LotLocation[];
  estimatedPassCount: number | null;
  isEstimatedReady: boolean | null;
}

export interface Report extends RecordMetadata {
  lotId: string;
  revisionNumber: number;
  /** Digest of the report inputs. The report is outdated when the current digest differs. */
  inputDigest: string;
  verdict: Verdict | null;
  lotCompliancePct: number | null;
  /** Copy of the value of the lot at `createdAt`. */
  requiredCompliancePct: number;
  /** Path of the PDF, relative to the account directory. */
  fileUri: string;
  remoteKey: string | null;
  uploadState: UploadState;
}

export interface RecordByCollection {
  projects: Project;
  layers: Layer;
  lots: Lot;
  machines: Machine;
  sessions: Session;
  sessionExclusions: SessionExclusion;
  spotTests: SpotTest;
  trainingRuns: TrainingRun;
  reports: Report;
}

export type CollectionName = keyof RecordByCollection;
export type AnyRecord = RecordByCollection[CollectionName];
export type RecordFields<C extends CollectionName> = Omit<
  RecordByCollection[C],
  keyof RecordMetadata
>;
