import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useTheme } from '../../theme/themes';
import { LotLoadStatus } from '../map/LotLoader';

function ReadFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 px-4 pb-4`}>
      <LotLoadStatus state={{ status: 'error' }} onRetry={resetErrorBoundary} />
    </View>
  );
}

/** Offers a retry when a `useLatestResult` task in `children` cannot read the sample files. */
export function SampleReadBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ReadFailure}>{children}</ErrorBoundary>;
}
