import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useRecorder } from '../../hooks/useRecorder';
import { useChildRecords } from '../../hooks/useRecords';
import { findMismatchedUnit } from '../../recording/machineSettings';
import { isSessionMachine } from '../../recording/sessionRecords';
import { useTheme } from '../../theme/themes';
import { planLaneSplit } from './lanes/laneSplit';
import { SplitLanesSheet } from './lanes/SplitLanesSheet';
import { EstimateSheet } from './training/EstimateSheet';
import { TrainingChoiceSheet } from './training/TrainingChoiceSheet';
import { useTrainingRun } from './training/useTrainingRun';
import { UnitMismatchSheet } from './UnitMismatchSheet';
import { useLiveLayout } from './useLiveLayout';
import { useLotRecording, useOtherActiveLotId } from './useLotRecording';
import { useRecordingCommands } from './useRecordingCommands';

type SheetName = 'unitMismatch' | 'splitLanes' | 'trainingChoice' | 'stop' | 'estimate';

interface MainAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

export function RecordingControls({ lot }: { lot: Lot }): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const buttonSize = useLiveLayout().isLow ? 'medium' : 'large';
  const recorder = useRecorder();
  const recording = useLotRecording(lot.id);
  const otherLotId = useOtherActiveLotId(lot.id);
  const trainingRun = useTrainingRun(lot.id);
  const commands = useRecordingCommands(lot.id);
  const machine = useConnectionState(state => state.machine);
  const sessions = useChildRecords('sessions', lot.id);
  const activeSession = sessions.find(session => session.id === recording?.sessionId);
  const isNewSession = activeSession === undefined || !isSessionMachine(activeSession, machine);
  const mismatchedUnit = machine && isNewSession ? findMismatchedUnit(lot, machine) : null;
  const laneSplit =
    machine && sessions.length === 0 ? planLaneSplit(lot, machine.drumWidthM) : null;
  const [sheet, setSheet] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setSheet(null);
  }

  async function startWithCurrentLanes(): Promise<void> {
    setSheet(lot.isTraining ? 'trainingChoice' : null);
    if (!lot.isTraining) {
      await commands.startRecording();
    }
  }

  async function recordWithCurrentUnit(): Promise<void> {
    if (recording !== null) {
      closeSheet();
      await commands.resumeRecording();
    } else if (laneSplit !== null) {
      setSheet('splitLanes');
    } else {
      await startWithCurrentLanes();
    }
  }

  function selectMainAction(): MainAction {
    // A link loss resumes by itself, and the driver can still pause to prevent that.
    if (recording?.pauseReason === null || recording?.pauseReason === 'linkLost') {
      return { label: t('live.pause'), icon: 'pause', onPress: recorder.pauseRecording };
    }
    const onPress = mismatchedUnit ? () => setSheet('unitMismatch') : recordWithCurrentUnit;
    if (recording !== null) {
      return { label: t('live.resume'), icon: 'play', onPress };
    }
    if (otherLotId !== null) {
      const openOtherLot = (): void => commands.switchLot(otherLotId);
      return { label: t('live.openOtherLot'), icon: 'arrow-right', onPress: openOtherLot };
    }
    if (machine === null) {
      return { label: t('live.connect'), icon: 'link', onPress: commands.openConnection };
    }
    return { label: t('live.start'), icon: 'play', onPress };
  }

  return (
    <View style={tw`flex-row gap-2`}>
      <Button size={buttonSize} isDebounced style={tw`flex-1`} {...selectMainAction()} />
      <Button
        size={buttonSize}
        variant="danger"
        icon="stop"
        label={t('live.stop')}
        isDisabled={recording === null}
        style={tw`min-w-1/3`}
        onPress={() => setSheet(trainingRun ? 'estimate' : 'stop')}
      />
      {sheet === 'unitMismatch' && mismatchedUnit && (
        <UnitMismatchSheet
          lot={lot}
          machineUnit={mismatchedUnit}
          onContinue={recordWithCurrentUnit}
          onClose={closeSheet}
        />
      )}
      {sheet === 'splitLanes' && laneSplit && (
        <SplitLanesSheet
          lotId={lot.id}
          split={laneSplit}
          onKeep={startWithCurrentLanes}
          onClose={closeSheet}
        />
      )}
      {sheet === 'trainingChoice' && (
        <TrainingChoiceSheet
          onStartHidden={commands.startTrainingRun}
          onStartVisible={commands.startRecording}
          onClose={closeSheet}
        />
      )}
      {sheet === 'stop' && (
        <ConfirmSheet
          title={t('live.stopSheet.title')}
          message={t('live.stopSheet.message')}
          confirmLabel={t('live.stopSheet.confirm')}
          buttonSize="large"
          onConfirm={commands.stopRecording}
          onClose={closeSheet}
        />
      )}
      {sheet === 'estimate' && trainingRun && (
        <EstimateSheet
          trainingRun={trainingRun}
          onFinish={commands.stopTrainingRun}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
