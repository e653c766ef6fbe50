import { strFromU8, strToU8 } from 'fflate';
import { createLotContext } from '../../domain/grid/lotContext';
import type { Tile } from '../../domain/grid/Tile';
import { TiledGrid, type CellRange } from '../../domain/grid/TiledGrid';
import { LotAccumulator, type AccumulatorState } from '../../domain/summary/LotAccumulator';
import { encodeBlock } from '../blocks/blockFormat';
import type { LotInputs } from './lotInputs';
import type { MergeSnapshot } from './mergeSnapshot';
import { decodeTile, encodeTile } from './tileCodec';

// Blocks: the header, one per session, then two per tile (JSON and cell values).

/** Increment it when the encoding or any rule that determines a cell or a total changes. */
const SNAPSHOT_FORMAT_VERSION = 2;

interface SnapshotHeader extends Pick<MergeSnapshot, 'lotDigest' | 'position'> {
  formatVersion: number;
  coveredRange: CellRange | null;
  passTotals: AccumulatorState['passTotals'];
  sessionCount: number;
  tileCount: number;
}

interface SessionEntry {
  sessionId: string;
  state: AccumulatorState['sessionsById'][string];
  sourcePosition: MergeSnapshot['sourcePositionsById'][string];
}

/** Resolves to the payload of the next block. Rejects when it is missing or damaged. */
export type ReadPayload = () => Promise<Uint8Array>;

function encodeJsonBlock<T>(value: T): Uint8Array {
  return encodeBlock(strToU8(JSON.stringify(value)));
}

async function readJson<T>(readPayload: ReadPayload): Promise<T> {
  // The JSON is ASCII, and fflate decodes Latin-1 much faster than UTF-8 without TextDecoder.
  return JSON.parse(strFromU8(await readPayload(), true));
}

/** Returns the blocks that precede those of the tiles. */
export function encodeStateBlocks(snapshot: MergeSnapshot): Uint8Array[] {
  const { grid, state } = snapshot.accumulator;
  const sessionBlocks = Object.keys(state.sessionsById).map(sessionId =>
    encodeJsonBlock<SessionEntry>({
      sessionId,
      state: state.sessionsById[sessionId],
      sourcePosition: snapshot.sourcePositionsById[sessionId],
    }),
  );
  const headerBlock = encodeJsonBlock<SnapshotHeader>({
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    lotDigest: snapshot.lotDigest,
    position: snapshot.position,
    coveredRange: grid.coveredRange,
    passTotals: state.passTotals,
    sessionCount: sessionBlocks.length,
    tileCount: grid.listTiles().length,
  });
  return [headerBlock, ...sessionBlocks];
}

export function encodeTileBlocks(tile: Tile): Uint8Array[] {
  const { header, bytes } = encodeTile(tile);
  return [encodeJsonBlock(header), encodeBlock(bytes)];
}

/** Resolves to null when the snapshot has another format version, layout or targets. */
export async function decodeSnapshot(
  readPayload: ReadPayload,
  { lot, lotDigest }: LotInputs,
): Promise<MergeSnapshot | null> {
  const header = await readJson<SnapshotHeader>(readPayload);
  if (header.formatVersion !== SNAPSHOT_FORMAT_VERSION || header.lotDigest !== lotDigest) {
    return null;
  }
  const state: AccumulatorState = { sessionsById: {}, passTotals: header.passTotals };
  const sourcePositionsById: MergeSnapshot['sourcePositionsById'] = {};
  for (let index = 0; index < header.sessionCount; index++) {
    const entry = await readJson<SessionEntry>(readPayload);
    state.sessionsById[entry.sessionId] = entry.state;
    sourcePositionsById[entry.sessionId] = entry.sourcePosition;
  }
  const context = createLotContext(lot);
  const { cellWidthM } = context.geometry;
  const grid = new TiledGrid(cellWidthM);
  grid.coveredRange = header.coveredRange;
  for (let index = 0; index < header.tileCount; index++) {
    grid.putTile(decodeTile(await readJson(readPayload), await readPayload(), cellWidthM));
  }
  const accumulator = new LotAccumulator(context, grid, state);
  return { lotDigest, accumulator, position: header.position, sourcePositionsById };
}
