import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/themes';

interface OutlinePathProps {
  pathData: string;
  testID: string;
}

/** A line with a halo, which keeps it visible on cells and satellite images. */
export function OutlinePath({ pathData, testID }: OutlinePathProps): ReactElement {
  const { colors } = useTheme();
  const pathProps = { d: pathData, fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path {...pathProps} stroke={colors.card} strokeOpacity={0.6} strokeWidth={3.5} />
      <Path {...pathProps} testID={testID} stroke={colors.text} strokeWidth={1.75} />
    </>
  );
}
