import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import type { Advertisement } from '../../platform/bluetoothClient';
import { getAdvertisedMachineType, getDisplayName } from '../../receiver/advertisedName';
import type { Peripheral } from '../../recording/types';
import { useTheme } from '../../theme/themes';
import { MachineRow } from './MachineRow';
import { SectionHeading } from './SectionHeading';

/** A connected receiver stops advertising, so a later scan does not find it. */
function listReceivers(
  advertisements: readonly Advertisement[],
  selected: Peripheral | null,
): readonly Advertisement[] {
  const isListed = advertisements.some(
    ({ peripheralId }) => peripheralId === selected?.peripheralId,
  );
  return selected === null || isListed
    ? advertisements
    : [{ ...selected, rssiDbm: null }, ...advertisements];
}

/** Scans while it is mounted. */
export function ReceiverList(): ReactElement {
  const { t } = useLocalization();
  const { tw, colors } = useTheme();
  const { scanner, connection } = useAccountServices().recording;
  const { status, advertisements } = useStore(scanner.store);
  const selectedPeripheral = useConnectionState(state => state.peripheral);
  const receivers = listReceivers(advertisements, selectedPeripheral);
  const hasEnded = status === 'finished' || status === 'failed';

  useEffect(() => {
    scanner.startScan();
    return scanner.stopScan;
  }, [scanner]);

  if (hasEnded && receivers.length === 0) {
    const outcome = status === 'failed' ? 'failed' : 'empty';
    return (
      <StateCard
        icon="tower-broadcast"
        tone={status === 'failed' ? 'error' : 'neutral'}
        title={t(`connection.scan.${outcome}Title`)}
        message={t(`connection.scan.${outcome}Message`)}
        action={{ label: t('connection.scan.repeat'), icon: 'rotate', onPress: scanner.startScan }}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title={t('connection.scan.title')}
        trailing={
          hasEnded ? (
            <IconButton
              variant="link"
              style={tw`-my-3`}
              icon="rotate"
              label={t('connection.scan.repeat')}
              onPress={scanner.startScan}
            />
          ) : (
            <ActivityIndicator
              aria-label={t('connection.scan.scanning')}
              color={colors.success}
              style={tw`w-12`}
            />
          )
        }
      />
      {receivers.map(({ peripheralId, name, rssiDbm }) => (
        <MachineRow
          key={peripheralId}
          name={getDisplayName(name) ?? t('connection.scan.unnamed')}
          machineType={getAdvertisedMachineType(name)}
          rssiDbm={rssiDbm}
          isSelected={peripheralId === selectedPeripheral?.peripheralId}
          onSelect={() => connection.connectMachine({ peripheralId, name })}
        />
      ))}
      {receivers.length === 0 && <Skeleton style={tw`h-20`} />}
    </>
  );
}
