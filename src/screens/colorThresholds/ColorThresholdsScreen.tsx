import { useState, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { Button } from '../../components/Button';
import { Card, CardHeading } from '../../components/Card';
import type { FormErrors } from '../../components/forms/AppForm';
import { FieldPair } from '../../components/forms/FieldFrame';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { Columns } from '../../components/layout/Columns';
import { ScrollContent } from '../../components/layout/Screen';
import { colorThresholdsSchema } from '../../domain/colorThresholdsSchema';
import { findViolations } from '../../domain/fieldSchemas';
import { DEFAULT_COLOR_THRESHOLDS, type ColorThresholds } from '../../domain/settings';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import type { Localization } from '../../i18n/localization';
import { ThresholdPreview } from './ThresholdPreview';

type ThresholdName = keyof ColorThresholds;
type ThresholdFieldProps = Omit<ComponentProps<typeof NumberField>, 'label'> & {
  name: ThresholdName;
};

function validateThresholds(values: ColorThresholds, t: Localization['t']): FormErrors {
  const orderError = t('settings.thresholds.speedOrder');
  return {
    ...(values.mediumSpeedKmh <= values.slowSpeedKmh && { mediumSpeedKmh: orderError }),
    ...(values.maxSpeedKmh <= values.mediumSpeedKmh && { maxSpeedKmh: orderError }),
    ...findViolations(colorThresholdsSchema, values),
  };
}

function ThresholdField(props: ThresholdFieldProps): ReactElement {
  const { t } = useLocalization();
  return <NumberField label={t(`settings.thresholds.${props.name}`)} {...props} />;
}

function ThresholdFields({ values }: { values: ColorThresholds }): ReactElement {
  const { t } = useLocalization();
  const form = useForm<ColorThresholds>();
  // The previews keep the last valid values while a field is being typed.
  const [previewValues, setPreviewValues] = useState(values);
  if (values !== previewValues && Object.keys(validateThresholds(values, t)).length === 0) {
    setPreviewValues(values);
  }

  function resetValues(): void {
    const names = Object.keys(DEFAULT_COLOR_THRESHOLDS) as ThresholdName[];
    form.batch(() => names.forEach(name => form.change(name, DEFAULT_COLOR_THRESHOLDS[name])));
  }

  const targetCards = (
    <>
      <Card>
        <CardHeading
          icon="gauge-high"
          title={t('common.parameter.stiffness')}
          subtitle={t('settings.thresholds.shareOfTarget')}
        />
        <ThresholdPreview view="stiffness" thresholds={previewValues} />
        <FieldPair>
          <ThresholdField name="stiffnessFarBelowPct" unit="%" />
          <ThresholdField name="stiffnessAbovePct" unit="%" />
        </FieldPair>
      </Card>
      <Card>
        <CardHeading icon="layer-group" title={t('common.parameter.passes')} />
        <ThresholdPreview view="passes" thresholds={previewValues} />
        <FieldPair>
          <ThresholdField name="farBelowMissingPassCount" keypad="integer" />
          <ThresholdField name="allowedExtraPassCount" keypad="integer" />
        </FieldPair>
      </Card>
    </>
  );
  const drivingCards = (
    <>
      <Card>
        <CardHeading icon="gauge" title={t('common.parameter.speed')} />
        <ThresholdPreview view="speed" thresholds={previewValues} />
        <FieldPair>
          <ThresholdField name="slowSpeedKmh" quantity="speed" />
          <ThresholdField name="mediumSpeedKmh" quantity="speed" />
        </FieldPair>
        <ThresholdField name="maxSpeedKmh" quantity="speed" />
      </Card>
      <Card>
        <CardHeading icon="triangle-exclamation" title={t('settings.thresholds.warnings')} />
        <FieldPair>
          <ThresholdField name="maxJumpPct" unit="%" />
          <ThresholdField name="warningDelayS" unit="s" />
        </FieldPair>
      </Card>
      <Button
        variant="secondary"
        icon="rotate-left"
        label={t('settings.thresholds.reset')}
        onPress={resetValues}
      />
    </>
  );
  return <Columns left={targetCards} right={drivingCards} />;
}

export function ColorThresholdsScreen(): ReactElement {
  const { t } = useLocalization();
  const { settingsStore } = useAppServices();
  const thresholds = useSetting('colorThresholds');

  return (
    <FormScreen
      title={t('settings.thresholds.title')}
      initialValues={thresholds}
      validate={values => validateThresholds(values, t)}
      onSubmit={colorThresholds => settingsStore.setState({ colorThresholds })}>
      {values => (
        <ScrollContent>
          <ThresholdFields values={values} />
        </ScrollContent>
      )}
    </FormScreen>
  );
}
