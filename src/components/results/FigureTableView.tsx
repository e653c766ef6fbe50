import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FigureTable } from '../../report/figures/types';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';

interface FigureTableViewProps {
  table: FigureTable;
  /** The width of the first column, relative to that of each other column. */
  firstColumnFlex: number;
}

function describeRow(row: string[], columnLabels: string[]): string {
  return row.map((text, columnIndex) => `${columnLabels[columnIndex]} ${text}`.trim()).join('; ');
}

export function FigureTableView({ table, firstColumnFlex }: FigureTableViewProps): ReactElement {
  const { tw } = useTheme();
  const columnStyles = table.columnLabels.map((_, columnIndex) =>
    columnIndex === 0 ? { flex: firstColumnFlex } : tw`flex-1 text-right`,
  );
  return (
    <View style={tw`-mb-2`}>
      <View aria-hidden style={tw`flex-row items-end pb-2`}>
        {table.columnLabels.map((label, columnIndex) => (
          <AppText key={label} variant="fieldLabel" color="muted" style={columnStyles[columnIndex]}>
            {label}
          </AppText>
        ))}
      </View>
      {table.rows.map(row => (
        <View
          key={row[0]}
          accessible
          aria-label={describeRow(row, table.columnLabels)}
          style={tw`flex-row items-center border-t border-outline py-2`}>
          {row.map((text, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={columnIndex === 0 ? 'small' : 'label'}
              style={columnStyles[columnIndex]}>
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
