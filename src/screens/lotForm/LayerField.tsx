import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { PillGroup } from '../../components/PillGroup';
import type { Layer } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useChildRecords } from '../../hooks/useRecords';

interface LayerFieldProps {
  layer: Layer;
  hasSessions: boolean;
}

/** A recorded lot can move only to a layer of the same kind, whose checks are the same. */
export function LayerField({ layer, hasSessions }: LayerFieldProps): ReactElement {
  const { t } = useLocalization();
  const { input } = useField<string>('layerId');
  const choices = useChildRecords('layers', layer.projectId)
    .filter(({ kind }) => !hasSessions || kind === layer.kind)
    .sort((first, second) => second.order - first.order)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldFrame label={t('lotForm.layer')}>
      <PillGroup choices={choices} value={input.value} onChange={input.onChange} />
    </FieldFrame>
  );
}
