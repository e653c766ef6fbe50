import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, CardHeading } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { Columns } from '../../components/layout/Columns';
import { ScrollContent } from '../../components/layout/Screen';
import { findViolations } from '../../domain/fieldSchemas';
import { DEFAULT_REQUIRED_COMPLIANCE_PCT, DEFAULT_VERIFICATION_RULES } from '../../domain/lotRules';
import type { VerificationRules } from '../../domain/records';
import { RECORD_FIELD_SCHEMAS } from '../../domain/recordSchemas';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { CalibrationFields, GainFields } from './earthworkFields';

/** Keeps the reference kind and its required value, which have no meaningful default. */
function RestoreDefaultsButton({ rules }: { rules: VerificationRules }): ReactElement {
  const { t } = useLocalization();
  const form = useForm();
  const { referenceKind, requiredReferenceValue } = rules;

  function restoreDefaults(): void {
    form.change('requiredCompliancePct', DEFAULT_REQUIRED_COMPLIANCE_PCT);
    form.change('verificationRules', {
      ...DEFAULT_VERIFICATION_RULES,
      referenceKind,
      requiredReferenceValue,
    });
  }

  return (
    <Button
      variant="secondary"
      icon="rotate-left"
      label={t('verification.rules.restoreDefaults')}
      onPress={restoreDefaults}
    />
  );
}

export function VerificationRulesScreen({ route }: RouteProps<'VerificationRules'>): ReactElement {
  const { lotId } = route.params;
  const { t } = useLocalization();
  const lot = useRecord('lots', lotId);
  const isEarthwork = useRecord('layers', lot.layerId).kind === 'earthwork';
  const editor = useRecordEditor('lots', lotId, () => lot);
  return (
    <FormScreen
      title={t('verification.rules.title')}
      subtitle={lot.name}
      initialValues={editor.initialFields}
      validate={values => findViolations(RECORD_FIELD_SCHEMAS.lots, values)}
      onSubmit={editor.saveFields}>
      {({ verificationRules }) => (
        <ScrollContent>
          <Columns
            left={
              <>
                <Card>
                  <CardHeading icon="clipboard-check" title={t('verification.method.title')} />
                  <NumberField
                    name="requiredCompliancePct"
                    unit="%"
                    label={t('verification.rules.requiredCompliance')}
                  />
                </Card>
                {isEarthwork && (
                  <CalibrationFields
                    lotId={lotId}
                    referenceKind={verificationRules.referenceKind}
                  />
                )}
              </>
            }
            right={
              <>
                {isEarthwork && <GainFields />}
                <Card>
                  <CardHeading icon="location-dot" title={t('verification.weakAreas.title')} />
                  <NumberField
                    name="verificationRules.minWeakAreaM2"
                    quantity="area"
                    label={t('verification.rules.minWeakArea')}
                  />
                </Card>
                <AppText variant="caption" color="muted">
                  {t('verification.rules.disclaimer')}
                </AppText>
                <RestoreDefaultsButton rules={verificationRules} />
              </>
            }
          />
        </ScrollContent>
      )}
    </FormScreen>
  );
}
