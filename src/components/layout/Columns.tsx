import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Side by side on wide windows, otherwise stacked. Both keep their state on rotation. */
export function Columns({ left, right }: ColumnsProps): ReactElement {
  const { tw } = useTheme();
  const { hasTwoColumns } = useLayout();
  const columnStyle = tw.style('gap-3', hasTwoColumns && 'flex-1');
  return (
    <View style={tw.style('gap-3', hasTwoColumns && 'flex-row')}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}
