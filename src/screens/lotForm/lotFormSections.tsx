import type { ReactElement } from 'react';
import { Card, CardHeading, Divider } from '../../components/Card';
import { FieldPair } from '../../components/forms/FieldFrame';
import { ChoiceField, SwitchField, TextField } from '../../components/forms/fields';
import { FieldSuggestions } from '../../components/forms/FieldSuggestions';
import { NumberField } from '../../components/forms/NumberField';
import { COMMON_STIFFNESS_UNITS, isTemperatureApplicable } from '../../domain/lotRules';
import type { Layer } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { LayerField } from './LayerField';
import type { LotFormValues } from './lotFormModel';

interface SectionProps {
  values: LotFormValues;
  layer: Layer;
  hasSessions: boolean;
}

export function IdentitySection({ values, layer, hasSessions }: SectionProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <CardHeading icon="clipboard-check" title={t('lotForm.identity')} />
      <TextField name="name" label={t('lotForm.name')} />
      <LayerField layer={layer} hasSessions={hasSessions} />
      <ChoiceField
        name="machineType"
        label={t('lotForm.machineType')}
        isStacked
        choices={[
          { value: 'tandem', icon: 'tandem', label: t('common.machineType.tandem') },
          { value: 'compactor', icon: 'compactor', label: t('common.machineType.compactor') },
        ]}
      />
      <ChoiceField
        name="mode"
        label={t('lotForm.mode')}
        isDisabled={hasSessions}
        hint={t(hasSessions ? 'lotForm.layoutLocked' : `lotForm.modeHint.${values.mode}`)}
        choices={[
          { value: 'area', icon: 'draw-polygon', label: t('common.recordingMode.area') },
          { value: 'lane', icon: 'grip-lines-vertical', label: t('common.recordingMode.lane') },
        ]}
      />
    </Card>
  );
}

interface TargetsSectionProps extends Omit<SectionProps, 'hasSessions'> {
  /** Spot tests store roller values in the unit of the lot, which then cannot change. */
  hasSpotTests: boolean;
}

export function TargetsSection({ values, layer, hasSpotTests }: TargetsSectionProps): ReactElement {
  const { t } = useLocalization();
  const { isStiffnessJudged, isTemperatureJudged } = values;
  const unitField = (
    <TextField
      name="stiffnessUnit"
      label={t('lotForm.stiffnessUnit')}
      autoCorrect={false}
      readOnly={hasSpotTests}
      hint={hasSpotTests ? t('lotForm.unitLocked') : undefined}
    />
  );
  return (
    <Card>
      <CardHeading icon="bullseye" title={t('lotForm.targets')} />
      <FieldPair>
        <NumberField name="targetPasses" keypad="integer" label={t('lotForm.targetPasses')} />
        <NumberField
          name="requiredCompliancePct"
          unit="%"
          label={t('lotForm.requiredCompliance')}
        />
      </FieldPair>
      <Divider />
      <SwitchField
        name="isStiffnessJudged"
        label={t('lotForm.judgeStiffness')}
        hint={isStiffnessJudged ? undefined : t('lotForm.excludedHint')}
      />
      {isStiffnessJudged ? (
        <FieldPair>
          <NumberField name="targetStiffness" label={t('lotForm.targetStiffness')} />
          {unitField}
        </FieldPair>
      ) : (
        unitField
      )}
      {!hasSpotTests && (
        <FieldSuggestions name="stiffnessUnit" suggestions={COMMON_STIFFNESS_UNITS} />
      )}
      {isTemperatureApplicable(layer.kind, values.machineType) && (
        <>
          <Divider />
          <SwitchField
            name="isTemperatureJudged"
            label={t('lotForm.judgeTemperature')}
            hint={isTemperatureJudged ? undefined : t('lotForm.excludedHint')}
          />
          {isTemperatureJudged && (
            <FieldPair>
              <NumberField
                name="targetTempMin"
                quantity="temperature"
                label={t('lotForm.targetTempMin')}
              />
              <NumberField
                name="targetTempMax"
                quantity="temperature"
                label={t('lotForm.targetTempMax')}
              />
            </FieldPair>
          )}
        </>
      )}
      <Divider />
      <SwitchField
        name="isTraining"
        label={t('lotForm.training')}
        hint={t('lotForm.trainingHint')}
      />
    </Card>
  );
}

export function LanesSection({ hasSessions }: Pick<SectionProps, 'hasSessions'>): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <CardHeading
        icon="grip-lines-vertical"
        title={t('lotForm.lanes')}
        subtitle={t(hasSessions ? 'lotForm.layoutLocked' : 'lotForm.lanesHint')}
      />
      <FieldPair>
        <NumberField
          name="laneCount"
          keypad="integer"
          label={t('lotForm.laneCount')}
          readOnly={hasSessions}
        />
        <NumberField
          name="laneWidthM"
          quantity="width"
          label={t('lotForm.laneWidth')}
          readOnly={hasSessions}
        />
      </FieldPair>
      <NumberField
        name="laneLengthM"
        quantity="distance"
        label={t('lotForm.laneLength')}
        hint={t('lotForm.laneLengthHint')}
      />
    </Card>
  );
}
