import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ChoiceField, TextField } from '../../components/forms/fields';
import { FieldSuggestions } from '../../components/forms/FieldSuggestions';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { ScrollContent } from '../../components/layout/Screen';
import { findViolations } from '../../domain/fieldSchemas';
import { COMMON_STIFFNESS_UNITS } from '../../domain/lotRules';
import type { MachineSettings } from '../../domain/records';
import { machineSettingsSchema } from '../../domain/recordSchemas';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState } from '../../hooks/useRecorder';
import { useRecord } from '../../hooks/useRecords';
import { getReportedSettings, resolveMachineSettings } from '../../recording/machineSettings';
import type { RouteProps } from '../../routes/types';
import { RollerDiagram } from './RollerDiagram';

const MACHINE_TYPES = ['tandem', 'compactor'] as const;

function parseFormValues(values: MachineSettings): MachineSettings {
  return { ...values, stiffnessUnit: values.stiffnessUnit || null };
}

/** Edits the settings of the connected machine. */
export function MachineSettingsScreen({ route }: RouteProps<'MachineSettings'>): ReactElement {
  const { t } = useLocalization();
  const { connection } = useAccountServices().recording;
  const connectionState = useConnectionState(state => state);
  const lot = useRecord('lots', route.params.lotId);
  const settings = resolveMachineSettings(
    connectionState,
    connectionState.machine ?? { type: lot.machineType },
  );
  const reported = getReportedSettings(connectionState);
  const { dataSource } = settings;

  return (
    <FormScreen
      title={t('connection.settings.title')}
      subtitle={t(`common.dataSource.${dataSource}`)}
      initialValues={settings}
      validate={values => findViolations(machineSettingsSchema, parseFormValues(values))}
      onSubmit={values => connection.saveMachineSettings(parseFormValues(values))}>
      <ScrollContent isNarrow>
        {Object.values(reported).some(value => value !== null) && (
          <Banner tone="info" icon="lock" message={t('connection.settings.reported')} />
        )}
        <TextField
          name="name"
          label={t('connection.settings.name')}
          placeholder={t('connection.settings.namePlaceholder')}
          readOnly={reported.name !== null}
        />
        <ChoiceField
          name="type"
          label={t('connection.settings.type')}
          isStacked
          isDisabled={reported.type !== null}
          choices={MACHINE_TYPES.map(type => ({
            value: type,
            icon: type,
            label: t(`common.machineType.${type}`),
          }))}
        />
        <RollerDiagram />
        <NumberField
          name="drumWidthM"
          quantity="width"
          label={t('common.machine.drumWidth')}
          readOnly={reported.drumWidthM !== null}
        />
        <NumberField
          name="antennaOffsetM"
          quantity="width"
          keypad="signed"
          label={t('common.machine.antennaOffset')}
          hint={t(`connection.settings.${dataSource === 'phone' ? 'phone' : 'antenna'}OffsetHint`)}
          readOnly={reported.antennaOffsetM !== null}
        />
        {dataSource === 'roller' && (
          <TextField
            name="stiffnessUnit"
            label={t('common.machine.stiffnessUnit')}
            hint={
              reported.stiffnessUnit === null
                ? t('connection.settings.stiffnessUnitHint')
                : undefined
            }
            autoCorrect={false}
            readOnly={reported.stiffnessUnit !== null}
          />
        )}
        {dataSource === 'roller' && reported.stiffnessUnit === null && (
          <FieldSuggestions name="stiffnessUnit" suggestions={COMMON_STIFFNESS_UNITS} />
        )}
      </ScrollContent>
    </FormScreen>
  );
}
