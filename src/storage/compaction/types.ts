import type { StoreApi } from 'zustand/vanilla';
import type { LotMask } from '../../domain/grid/lotMask';
import type { CellGrid, LotGeometry } from '../../domain/grid/types';
import type { Lot, Session } from '../../domain/records';
import type { Sample } from '../../domain/sample';
import type { LotSummary } from '../../domain/summary/types';
import type { SampleWriter } from '../samples/types';

/** A new object on each change. `grid` is mutable and keeps its identity until a rebuild. */
export interface LotCompaction {
  lot: Lot;
  geometry: LotGeometry;
  mask: LotMask;
  grid: CellGrid;
  summary: LotSummary;
}

export type LotCompactionState =
  | { status: 'loading'; progressRatio: number }
  | { status: 'ready'; compaction: LotCompaction }
  | { status: 'error' };

/** Follows the lot, its sessions, their exclusions, and live and downloaded samples. */
export interface LotHandle {
  store: StoreApi<LotCompactionState>;
  retryLoad(): void;
  closeLot(): void;
}

/** The figures that lists show without reading a sample file. */
export type LotProgress = Pick<LotSummary, 'coveredAreaM2' | 'lotCompliancePct'>;

export interface ReplayFrame {
  compaction: LotCompaction;
  /** The latest sample at the requested time, with its session. */
  position: { sample: Sample; session: Session } | null;
}

export interface LotReplay {
  /** Length of the timeline, which omits the gaps between samples. */
  durationS: number;
  /** The position on the timeline up to which a seek includes the samples until `timestampMs`. */
  getElapsedS(timestampMs: number): number;
  /** Concurrent calls are serialized. */
  seekTime(elapsedS: number): Promise<ReplayFrame>;
}

export interface CompactionService {
  progressStore: StoreApi<Record<string, LotProgress | undefined>>;
  /** Reference-counted: all handles of a lot share one grid. */
  openLot(lotId: string): LotHandle;
  /** Resolves to a snapshot that includes every local sample and that later samples do not change. */
  loadLot(lotId: string): Promise<LotCompaction>;
  /** Writes to the sample file and updates the open lot. It accepts samples during a rebuild. */
  openLiveWriter(session: Session): SampleWriter;
  openReplay(lotId: string, onProgress?: (progressRatio: number) => void): Promise<LotReplay>;
}
