import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { CellPath } from '../../graphics/map/cellPaths';
import { getCellTransform } from '../../graphics/map/viewport';
import { useCellChunks, type CellChunkOptions } from './useCellChunks';

const CellChunk = memo(({ paths }: { paths: CellPath[] }): ReactElement[] =>
  paths.map(({ color, pathData }) => (
    <Path key={color} testID="cellPath" d={pathData} fill={color} />
  )),
);

export function CellLayer(props: CellChunkOptions): ReactElement {
  const chunks = useCellChunks(props);
  return (
    <G transform={getCellTransform(props.viewport, props.compaction.geometry)}>
      {chunks.map(({ key, paths }) => (
        <CellChunk key={key} paths={paths} />
      ))}
    </G>
  );
}
