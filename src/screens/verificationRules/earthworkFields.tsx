import type { ReactElement } from 'react';
import { Card, CardHeading } from '../../components/Card';
import { FieldPair } from '../../components/forms/FieldFrame';
import { FieldRestorer } from '../../components/forms/FieldRestorer';
import { ChoiceField } from '../../components/forms/fields';
import { NumberField } from '../../components/forms/NumberField';
import type { ReferenceKind } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useChildRecords, useRecord } from '../../hooks/useRecords';
import { REFERENCE_UNITS } from '../../report/figures/calibrationFigures';

const REFERENCE_KINDS: ReferenceKind[] = ['plateLoadModulus', 'density'];

interface CalibrationFieldsProps {
  lotId: string;
  referenceKind: ReferenceKind;
}

export function CalibrationFields({ lotId, referenceKind }: CalibrationFieldsProps): ReactElement {
  const { t } = useLocalization();
  const hasSpotTests = useChildRecords('spotTests', lotId).length > 0;
  const { verificationRules } = useRecord('lots', lotId);
  const isLockViolated = hasSpotTests && referenceKind !== verificationRules.referenceKind;
  return (
    <Card>
      <CardHeading icon="scale-balanced" title={t('verification.calibration.title')} />
      <ChoiceField
        name="verificationRules.referenceKind"
        label={t('verification.rules.referenceKind')}
        isDisabled={hasSpotTests}
        hint={hasSpotTests ? t('verification.rules.referenceKindLocked') : undefined}
        choices={REFERENCE_KINDS.map(value => ({ value, label: t(`verification.rules.${value}`) }))}
      />
      <NumberField
        name="verificationRules.requiredReferenceValue"
        unit={REFERENCE_UNITS[referenceKind]}
        label={t('verification.calibration.requiredValue')}
      />
      <FieldPair>
        <NumberField
          name="verificationRules.minSpotTestCount"
          keypad="integer"
          label={t('verification.rules.minSpotTestCount')}
        />
        <NumberField
          name="verificationRules.minCorrelationCoefficient"
          label={t('verification.rules.minCorrelation')}
        />
      </FieldPair>
      <NumberField
        name="verificationRules.standardDeviationFactor"
        label={t('verification.rules.deviationFactor')}
      />
      <FieldRestorer storedValues={isLockViolated ? { verificationRules } : {}} />
    </Card>
  );
}

export function GainFields(): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <CardHeading icon="chart-line" title={t('verification.gain.title')} />
      <NumberField
        name="verificationRules.gainLimitPct"
        unit="%"
        label={t('verification.rules.gainLimit')}
      />
      <NumberField
        name="verificationRules.looseningLimitPct"
        unit="%"
        label={t('verification.rules.looseningLimit')}
      />
    </Card>
  );
}
