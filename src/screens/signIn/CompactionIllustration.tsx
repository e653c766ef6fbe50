import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Polygon, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/themes';
import { MAP_COLORS } from '../../theme/tokens';

const COLUMN_COUNT = 26;
const CELL_FILL_RATIO = 0.84;

/** For each row of cells, the end columns of its completed and its partly rolled range. */
const ROW_END_COLUMNS = [
  [26, 26],
  [26, 26],
  [23, 26],
  [15, 26],
  [15, 26],
  [15, 26],
  [5, 20],
  [2, 14],
  [0, 11],
];

interface CellRangeProps {
  row: number;
  startColumn: number;
  endColumn: number;
  color: string;
}

function CellRange({ row, startColumn, endColumn, color }: CellRangeProps): ReactElement {
  return (
    <Line
      x1={startColumn}
      x2={endColumn}
      y1={row + 0.5}
      y2={row + 0.5}
      stroke={color}
      strokeWidth={CELL_FILL_RATIO}
      strokeDasharray={[CELL_FILL_RATIO, 1 - CELL_FILL_RATIO]}
    />
  );
}

/** A roller on a partly completed map, drawn in units of one cell. */
export function CompactionIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ aspectRatio: COLUMN_COUNT / ROW_END_COLUMNS.length }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${COLUMN_COUNT} ${ROW_END_COLUMNS.length}`}>
        {ROW_END_COLUMNS.map(([completedEnd, rolledEnd], row) => (
          <G key={row}>
            <CellRange
              row={row}
              startColumn={0}
              endColumn={completedEnd}
              color={MAP_COLORS.onTarget}
            />
            <CellRange
              row={row}
              startColumn={completedEnd}
              endColumn={rolledEnd}
              color={MAP_COLORS.below}
            />
            <CellRange
              row={row}
              startColumn={rolledEnd}
              endColumn={COLUMN_COUNT}
              color={colors.heroOutline}
            />
          </G>
        ))}
        <G fill={colors.onPrimary} stroke={colors.onHero} strokeWidth={0.18}>
          <Rect x={11.4} y={3.5} width={3.4} height={2} rx={0.3} />
          <Rect x={10.4} y={2.9} width={1.3} height={3.2} rx={0.4} />
          <Rect x={14.4} y={2.9} width={1.3} height={3.2} rx={0.4} />
          <Polygon points="16.5,3.5 17.8,4.5 16.5,5.5" strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}
