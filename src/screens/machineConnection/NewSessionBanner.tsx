import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import { isSessionMachine } from '../../recording/sessionRecords';
import { useActiveSession } from './connectionHooks';

export function NewSessionBanner(): ReactElement | null {
  const { t } = useLocalization();
  const machine = useConnectionState(state => state.machine);
  const activeSession = useActiveSession();
  if (machine === null || activeSession === undefined || isSessionMachine(activeSession, machine)) {
    return null;
  }
  return (
    <Banner
      tone="info"
      message={t('connection.notice.newSession.title')}
      detail={t('connection.notice.newSession.detail')}
    />
  );
}
