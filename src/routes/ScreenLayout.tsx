import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenNoticeContext } from '../components/layout/Screen';
import { OverlayHost } from '../components/overlay/Overlay';
import { RecordingBar } from '../components/RecordingBar';
import { CrashScreen } from '../screens/fallback/CrashScreen';
import { RecordGuard } from './RecordGuard';

interface ScreenLayoutProps {
  children: ReactElement;
}

export function renderScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <OverlayHost>{children}</OverlayHost>
    </ErrorBoundary>
  );
}

export function renderAccountScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  return (
    <ScreenNoticeContext value={<RecordingBar />}>
      <RecordGuard>{renderScreenLayout({ children })}</RecordGuard>
    </ScreenNoticeContext>
  );
}
