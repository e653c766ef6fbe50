import type { LotMask } from '../../domain/grid/lotMask';
import { TILE_SIZE } from '../../domain/grid/Tile';
import type { CellTile } from '../../domain/grid/types';
import type { YieldWhenDue } from '../../platform/timeSlicer';
import type { LotCompaction } from '../../storage/compaction/types';
import { CHUNK_SIZE, listVisibleChunks, type Chunk, type MapRegion } from './chunkLayout';
import { createRaster, listRectangles, mergeRaster, type Raster } from './raster';
import { createTileRasterizer, type MapStyle } from './tileRasterizer';

export interface CellPath {
  color: string;
  /** In cell units: x is the column and y the row. */
  pathData: string;
}

/** Keeps its identity until a tile of its chunk changes. */
export interface ChunkPaths {
  key: string;
  tileRevisions: string;
  paths: CellPath[];
}

export interface CellPathBuilder {
  /** Yields after each short step. A caller can abandon it: finished steps stay cached. */
  buildChunks(
    compaction: Pick<LotCompaction, 'grid' | 'geometry' | 'mask'>,
    region: MapRegion,
  ): Generator<void, ChunkPaths[]>;
}

/** The text of each possible side length, by its count of drawn cells. */
function formatSideLengths(level: number, overlap: number): string[] {
  return Array.from({ length: CHUNK_SIZE + 1 }, (_, count) =>
    String(Math.round(((count << level) + overlap) * 1000) / 1000),
  );
}

function tracePaths(chunk: Chunk, raster: Raster, colors: (string | null)[]): CellPath[] {
  const { columnLevel, rowLevel } = chunk.level;
  const widths = formatSideLengths(columnLevel, chunk.overlap.width);
  const heights = formatSideLengths(rowLevel, chunk.overlap.height);
  const commandsByValue = colors.map((): string[] => []);
  for (const { x, y, width, height, value } of listRectangles(raster)) {
    const column = chunk.firstColumn + (x << columnLevel);
    const row = chunk.firstRow + (y << rowLevel);
    commandsByValue[value].push(`M${column} ${row}h${widths[width]}v${heights[height]}H${column}z`);
  }
  return colors.flatMap((color, value) => {
    const pathData = commandsByValue[value].join('');
    return color === null || pathData === '' ? [] : { color, pathData };
  });
}

export function createCellPathBuilder(options: MapStyle): CellPathBuilder {
  const { colors, rasterizeTile } = createTileRasterizer(options);
  let cache = new Map<string, ChunkPaths>();
  let layout: { tiles: readonly CellTile[]; regionKey: string; chunks: Chunk[] } | null = null;

  function* buildChunk(chunk: Chunk, mask: LotMask): Generator<void, ChunkPaths> {
    const tileRevisions = chunk.tiles.map(tile => tile.revision).join();
    const cached = cache.get(chunk.key);
    if (cached?.tileRevisions === tileRevisions) {
      return cached;
    }
    const raster = createRaster(CHUNK_SIZE, CHUNK_SIZE);
    for (const tile of chunk.tiles) {
      mergeRaster(raster, rasterizeTile(tile, chunk.level, mask), {
        x: (tile.tileColumn * TILE_SIZE - chunk.firstColumn) >> chunk.level.columnLevel,
        y: (tile.tileRow * TILE_SIZE - chunk.firstRow) >> chunk.level.rowLevel,
      });
      yield;
    }
    const chunkPaths = { key: chunk.key, tileRevisions, paths: tracePaths(chunk, raster, colors) };
    cache.set(chunk.key, chunkPaths);
    return chunkPaths;
  }

  return {
    *buildChunks({ grid, geometry, mask }, region) {
      const tiles = grid.listTiles();
      const regionKey = JSON.stringify(region);
      if (layout?.tiles !== tiles || layout.regionKey !== regionKey) {
        layout = { tiles, regionKey, chunks: listVisibleChunks(tiles, geometry, region) };
      }
      const builtChunks: ChunkPaths[] = [];
      for (const chunk of layout.chunks) {
        builtChunks.push(yield* buildChunk(chunk, mask));
      }
      cache = new Map(builtChunks.map(chunkPaths => [chunkPaths.key, chunkPaths]));
      return builtChunks;
    },
  };
}

/** Builds the paths of a static map. They can extend past `region.bounds`. */
export async function buildCellPaths(
  builder: CellPathBuilder,
  compaction: LotCompaction,
  region: MapRegion,
  yieldWhenDue: YieldWhenDue,
): Promise<CellPath[]> {
  const steps = builder.buildChunks(compaction, region);
  let step = steps.next();
  while (!step.done) {
    await yieldWhenDue();
    step = steps.next();
  }
  return step.value.flatMap(chunkPaths => chunkPaths.paths);
}
