import { useLayoutEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { MapView } from '../../domain/grid/cellClasses';
import { createCellPathBuilder, type ChunkPaths } from '../../graphics/map/cellPaths';
import { getVisibleBounds, type Viewport } from '../../graphics/map/viewport';
import { useAppServices } from '../../hooks/useAppServices';
import { useSetting } from '../../hooks/useSetting';
import type { LotCompaction } from '../../storage/compaction/types';

/** Shorter than the slices of `createTimeSlicer`, because the first one extends a React commit. */
const SLICE_DURATION_MS = 10;

export interface CellChunkOptions {
  compaction: LotCompaction;
  view: MapView;
  viewport: Viewport;
  /** Reports whether a rebuild is spread over several frames. */
  onBusyChange: (isBusy: boolean) => void;
}

/** A small change is drawn in the same frame. During a large one the previous chunks remain. */
export function useCellChunks({
  compaction,
  view,
  viewport,
  onBusyChange,
}: CellChunkOptions): ChunkPaths[] {
  const { clock } = useAppServices();
  const thresholds = useSetting('colorThresholds');
  const { lot } = compaction;
  const builder = useMemo(
    () => createCellPathBuilder({ view, lot, thresholds }),
    [view, lot, thresholds],
  );
  const [chunks, setChunks] = useState<ChunkPaths[]>([]);
  const { minX, minY, maxX, maxY } = getVisibleBounds(viewport);
  const { scaleX, scaleY } = viewport;

  useLayoutEffect(() => {
    const region = { bounds: { minX, minY, maxX, maxY }, scaleX, scaleY };
    const steps = builder.buildChunks(compaction, region);
    let isCancelled = false;

    function runSlice(): void {
      const deadlineMs = clock.getMonotonicMs() + SLICE_DURATION_MS;
      let step = steps.next();
      while (!step.done && clock.getMonotonicMs() < deadlineMs) {
        step = steps.next();
      }
      onBusyChange(!step.done);
      if (step.done) {
        const builtChunks = step.value;
        setChunks(current => (shallow(current, builtChunks) ? current : builtChunks));
      } else {
        clock.yieldThread().then(() => isCancelled || runSlice());
      }
    }

    runSlice();
    return () => {
      isCancelled = true;
    };
  }, [builder, clock, compaction, onBusyChange, minX, minY, maxX, maxY, scaleX, scaleY]);

  return chunks;
}
