import type { ReactElement } from 'react';
import { object } from 'yup';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { AppForm } from '../../components/forms/AppForm';
import { NumberField } from '../../components/forms/NumberField';
import { findViolations, measuredValueSchema } from '../../domain/fieldSchemas';
import { isSameStiffnessUnit } from '../../domain/lotRules';
import type { Lot } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useChildRecords, useRepository } from '../../hooks/useRecords';
import { CabSheet } from './CabSheet';

type TargetValues = Pick<Lot, 'targetStiffness'>;

const targetSchema = object({ targetStiffness: measuredValueSchema });

interface UnitMismatchSheetProps {
  lot: Lot;
  machineUnit: string;
  onContinue(): Promise<void>;
  onClose(): void;
}

function UnitChangeForm({ lot, machineUnit, onContinue }: UnitMismatchSheetProps): ReactElement {
  const { t } = useLocalization();
  const repository = useRepository();
  const hasRecordedStiffness = useChildRecords('sessions', lot.id).some(({ machineSettings }) =>
    isSameStiffnessUnit(machineSettings.stiffnessUnit ?? '', lot.stiffnessUnit),
  );
  const hasTarget = lot.targetStiffness !== null;
  const units = { machineUnit, lotUnit: lot.stiffnessUnit };

  function changeUnit({ targetStiffness }: TargetValues): Promise<void> {
    repository.updateRecord('lots', lot.id, { stiffnessUnit: machineUnit, targetStiffness });
    return onContinue();
  }

  return (
    <>
      <AppText variant="small" color="muted">
        {t('connection.unitMismatch.message', units)}
      </AppText>
      {hasRecordedStiffness && (
        <Banner tone="warning" message={t('connection.unitMismatch.earlierSessions', units)} />
      )}
      <AppForm<TargetValues>
        initialValues={{ targetStiffness: null }}
        validate={values => (hasTarget ? findViolations(targetSchema, values) : {})}
        onSubmit={changeUnit}>
        {({ submitForm }) => (
          <>
            {hasTarget && (
              <NumberField
                name="targetStiffness"
                label={t('connection.unitMismatch.target')}
                unit={machineUnit}
              />
            )}
            <Button label={t('connection.unitMismatch.change', units)} onPress={submitForm} />
          </>
        )}
      </AppForm>
    </>
  );
}

export function UnitMismatchSheet(props: UnitMismatchSheetProps): ReactElement {
  const { lot, machineUnit, onContinue, onClose } = props;
  const { t } = useLocalization();
  // Spot tests store roller values in the unit of the lot.
  const isUnitFixed = useChildRecords('spotTests', lot.id).length > 0;
  return (
    <CabSheet title={t('connection.unitMismatch.title', { machineUnit })} onClose={onClose}>
      {isUnitFixed ? (
        <AppText variant="small" color="muted">
          {t('connection.unitMismatch.fixedUnit', { lotUnit: lot.stiffnessUnit })}
        </AppText>
      ) : (
        <UnitChangeForm {...props} />
      )}
      <Button variant="secondary" label={t('connection.unitMismatch.keep')} onPress={onContinue} />
    </CabSheet>
  );
}
