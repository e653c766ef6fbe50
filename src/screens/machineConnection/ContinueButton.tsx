import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { Lot } from '../../domain/records';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import { getDataSource } from '../../recording/machineSettings';
import type { RouteProps } from '../../routes/types';
import { useActiveSession } from './connectionHooks';
import { findMismatchedUnit } from './connectionModel';
import { UnitMismatchSheet } from './UnitMismatchSheet';

/** A roller sends its settings once a second. */
const IDENTITY_TIMEOUT_MS = 2500;

function useNeedsMachineSettings(): boolean {
  const isUnknownMachine = useConnectionState(
    ({ status, machine }) => status === 'connected' && machine === null,
  );
  const isRoller = useConnectionState(state => getDataSource(state) === 'roller');
  const hasTimedOut = useDelayedFlag(isUnknownMachine, IDENTITY_TIMEOUT_MS);
  return isRoller ? hasTimedOut : isUnknownMachine;
}

export function ContinueButton({ lot }: { lot: Lot }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation<RouteProps<'MachineConnection'>['navigation']>();
  const machine = useConnectionState(state =>
    state.status === 'connected' ? state.machine : null,
  );
  const hasActiveSession = useActiveSession() !== undefined;
  const needsMachineSettings = useNeedsMachineSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mismatchedUnit = machine && !hasActiveSession ? findMismatchedUnit(lot, machine) : null;

  function openLiveRecording(): void {
    setIsSheetOpen(false);
    navigation.popTo('LiveRecording', { lotId: lot.id });
  }

  if (needsMachineSettings) {
    return (
      <Button
        size="large"
        icon="sliders"
        label={t('connection.enterMachineData')}
        onPress={() => navigation.navigate('MachineSettings', { lotId: lot.id })}
      />
    );
  }
  return (
    <>
      <Button
        size="large"
        icon="arrow-right"
        label={t('common.continue')}
        // An active session can be stopped without a machine.
        isDisabled={machine === null && !hasActiveSession}
        onPress={mismatchedUnit === null ? openLiveRecording : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && mismatchedUnit !== null && (
        <UnitMismatchSheet
          lot={lot}
          machineUnit={mismatchedUnit}
          onContinue={openLiveRecording}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
