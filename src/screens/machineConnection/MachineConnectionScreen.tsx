import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Columns } from '../../components/layout/Columns';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useRecorderState } from '../../hooks/useRecorder';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { useLayout } from '../../theme/useLayout';
import { AccessCard } from './AccessCard';
import type { Access } from './accessProblems';
import { ConnectionHero } from './ConnectionHero';
import { useAccess, useAutomaticConnection } from './connectionHooks';
import { ContinueButton } from './ContinueButton';
import { MachineBanner } from './MachineBanner';
import { NewSessionBanner } from './NewSessionBanner';
import { PhoneGpsSection } from './PhoneGpsSection';
import { ReceiverList } from './ReceiverList';
import { TestValues } from './TestValues';

function MachineChoices({ lotId, access }: { lotId: string; access: Access }): ReactElement {
  const { t } = useLocalization();
  const isRecording = useRecorderState(state => state.recording?.pauseReason === null);
  const { bluetoothProblem, locationProblem } = access;
  return (
    <>
      {isRecording && (
        <Banner
          tone="info"
          message={t('connection.notice.recording.title')}
          detail={t('connection.notice.recording.detail')}
        />
      )}
      {bluetoothProblem && !isRecording && <AccessCard problem={bluetoothProblem} />}
      {locationProblem && <AccessCard problem={locationProblem} />}
      {access.areReceiversAvailable && !isRecording && <ReceiverList />}
      {access.isPhoneGpsAvailable && !isRecording && <PhoneGpsSection lotId={lotId} />}
    </>
  );
}

function MachineStatus({ lot }: { lot: Lot }): ReactElement {
  const { hasTwoColumns } = useLayout();
  const isConnected = useConnectionState(state => state.status === 'connected');
  return (
    <>
      <ConnectionHero />
      <NewSessionBanner />
      <MachineBanner lot={lot} />
      {(isConnected || hasTwoColumns) && <TestValues lotId={lot.id} />}
    </>
  );
}

export function MachineConnectionScreen({ route }: RouteProps<'MachineConnection'>): ReactElement {
  const { t } = useLocalization();
  const lot = useRecord('lots', route.params.lotId);
  const access = useAccess();
  const isDisconnected = useConnectionState(state => state.status === 'disconnected');
  // Without a machine, an access problem takes the top of the screen.
  const isStatusHidden =
    isDisconnected && (access.bluetoothProblem ?? access.locationProblem) !== null;
  const hasActiveSession = useRecorderState(state => state.recording !== null);
  const machineChoices = <MachineChoices lotId={lot.id} access={access} />;
  useAutomaticConnection(lot, access);

  return (
    <Screen
      title={t('connection.title')}
      subtitle={lot.name}
      footer={(hasActiveSession || !isDisconnected) && <ContinueButton lotId={lot.id} />}>
      <ScrollContent isNarrow={isStatusHidden}>
        {isStatusHidden ? (
          machineChoices
        ) : (
          <Columns left={<MachineStatus lot={lot} />} right={machineChoices} />
        )}
      </ScrollContent>
    </Screen>
  );
}
