import type { SampleStore } from '../samples/types';
import type { LotInputs } from './lotInputs';
import type { SampleMerger } from './SampleMerger';

export async function getTotalByteCount(
  sampleStore: SampleStore,
  { sessions }: LotInputs,
): Promise<number> {
  const byteCounts = await Promise.all(sessions.map(({ id }) => sampleStore.getByteCount(id)));
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

/** In steps of 0.01, so that a progress bar renders at most a hundred times. */
export function calculateProgressRatio(merger: SampleMerger, totalByteCount: number): number {
  const byteCount = merger.sources.reduce(
    (sum, source) => sum + source.getPosition().cursor.block.byteOffset,
    0,
  );
  return byteCount >= totalByteCount ? 1 : Math.floor((100 * byteCount) / totalByteCount) / 100;
}
