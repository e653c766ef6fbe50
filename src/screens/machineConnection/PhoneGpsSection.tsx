import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import { useRecords } from '../../hooks/useRecords';
import { MachineRow } from './MachineRow';
import { SectionHeading } from './SectionHeading';

/** The machines that are recorded without a receiver. */
export function PhoneGpsSection({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { connection } = useAccountServices().recording;
  const selectedMachineId = useConnectionState(state => state.machine?.id);
  const machines = useRecords('machines')
    .filter(machine => machine.dataSource === 'phone')
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));

  function addMachine(): void {
    connection.connectMachine(null);
    navigation.navigate('MachineSettings', { lotId });
  }

  return (
    <>
      <SectionHeading
        title={t('connection.phone.title')}
        subtitle={t('connection.phone.message')}
      />
      {machines.map(machine => (
        <MachineRow
          key={machine.id}
          name={machine.name}
          machineType={machine.type}
          rssiDbm={null}
          isSelected={machine.id === selectedMachineId}
          onSelect={() => connection.connectMachine(null, machine.id)}
        />
      ))}
      <Button
        variant="secondary"
        icon={machines.length === 0 ? 'location-arrow' : 'plus'}
        label={t(machines.length === 0 ? 'connection.phone.use' : 'connection.phone.addMachine')}
        onPress={addMachine}
      />
    </>
  );
}
