import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/forms/FieldFrame';
import { FieldRestorer } from '../../components/forms/FieldRestorer';
import { ChoiceField, TextField } from '../../components/forms/fields';
import { FieldSuggestions } from '../../components/forms/FieldSuggestions';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/NumberField';
import { ScrollContent } from '../../components/layout/Screen';
import { findViolations } from '../../domain/fieldSchemas';
import { RECORD_FIELD_SCHEMAS } from '../../domain/recordSchemas';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useChildRecords, useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';

const ASPHALT_MIXES = ['AC 11', 'AC 16', 'AC 32', 'SMA 11'];
const SOIL_KEYS = ['crushedStone', 'gravel', 'sand', 'clay'] as const;

export function LayerFormScreen({ route }: RouteProps<'LayerForm'>): ReactElement {
  const { projectId, layerId } = route.params;
  const { t } = useLocalization();
  const project = useRecord('projects', projectId);
  const layers = useChildRecords('layers', projectId);
  const editor = useRecordEditor('layers', layerId, () => ({
    projectId,
    name: '',
    kind: 'asphalt' as const,
    material: '',
    thicknessCm: null,
    order: Math.max(0, ...layers.map(layer => layer.order)) + 1,
  }));
  const hasLots = useChildRecords('lots', editor.recordId).length > 0;
  const storedKind = layers.find(layer => layer.id === layerId)?.kind;

  return (
    <FormScreen
      title={t(layerId ? 'projects.layer.edit' : 'projects.layer.new')}
      subtitle={project.name}
      initialValues={editor.initialFields}
      validate={values => findViolations(RECORD_FIELD_SCHEMAS.layers, values)}
      onSubmit={editor.saveFields}>
      {({ kind }) => (
        <ScrollContent isNarrow>
          <Card>
            <TextField name="name" label={t('projects.layer.name')} autoFocus={!layerId} />
            <ChoiceField
              name="kind"
              label={t('projects.layer.kind')}
              isDisabled={hasLots}
              hint={hasLots ? t('projects.layer.kindLocked') : undefined}
              choices={[
                { value: 'asphalt', icon: 'road', label: t('common.layerKind.asphalt') },
                { value: 'earthwork', icon: 'mound', label: t('common.layerKind.earthwork') },
              ]}
            />
            <TextField
              name="material"
              label={t('projects.layer.material')}
              placeholder={t('projects.form.optional')}
            />
            <FieldSuggestions
              name="material"
              suggestions={
                kind === 'asphalt'
                  ? ASPHALT_MIXES
                  : SOIL_KEYS.map(key => t(`projects.layer.materials.${key}`))
              }
            />
            <FieldPair>
              <NumberField
                name="thicknessCm"
                quantity="thickness"
                label={t('projects.layer.thickness')}
              />
              <NumberField
                name="order"
                keypad="integer"
                label={t('projects.layer.order')}
                hint={t('projects.layer.orderHint')}
              />
            </FieldPair>
          </Card>
          <FieldRestorer
            storedValues={hasLots && kind !== storedKind ? { kind: storedKind } : {}}
          />
        </ScrollContent>
      )}
    </FormScreen>
  );
}
