import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { FieldRestorer } from '../../components/forms/FieldRestorer';
import { FormScreen } from '../../components/forms/FormScreen';
import { ScrollContent } from '../../components/layout/Screen';
import type { Layer } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useChildRecords, useRecord, useRepository } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { useTheme } from '../../theme/themes';
import { useLayout } from '../../theme/useLayout';
import { BoundaryError, BoundaryPane, BoundarySection } from './boundary/boundaryFields';
import { findLockedValues } from './lockedFields';
import {
  convertToDraft,
  convertToFormValues,
  createLotDraft,
  validateLotForm,
  type LotFormValues,
} from './lotFormModel';
import { IdentitySection, LanesSection, TargetsSection } from './lotFormSections';

export function LotFormScreen({ route }: RouteProps<'LotForm'>): ReactElement {
  const { layerId, lotId } = route.params;
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { hasSidePane } = useLayout();
  const repository = useRepository();
  const initialLayer = useRecord('layers', layerId);
  const project = useRecord('projects', initialLayer.projectId);
  const editor = useRecordEditor('lots', lotId, () => createLotDraft(repository, initialLayer));
  const hasSessions = useChildRecords('sessions', editor.recordId).length > 0;
  const hasSpotTests = useChildRecords('spotTests', editor.recordId).length > 0;

  function getLayer(values: LotFormValues): Layer {
    return repository.getRecord('layers', values.layerId) ?? initialLayer;
  }

  function saveLot(values: LotFormValues): void {
    const layer = getLayer(values);
    editor.saveFields({ ...convertToDraft(values, layer.kind), layerId: layer.id });
  }

  return (
    <FormScreen
      title={t(lotId ? 'lotForm.edit' : 'lotForm.new')}
      subtitle={project.name}
      initialValues={convertToFormValues(editor.initialFields, initialLayer.kind, !lotId)}
      validate={values => validateLotForm(values, getLayer(values).kind)}
      onSubmit={saveLot}>
      {values => {
        const isAreaLot = values.mode === 'area';
        const hasMapPane = isAreaLot && hasSidePane;
        const lanesSection = !isAreaLot && <LanesSection hasSessions={hasSessions} />;
        return (
          <>
            <View style={tw`flex-1 flex-row`}>
              <ScrollContent isNarrow style={tw.style(hasSidePane ? 'w-105 grow-0' : 'flex-1')}>
                {hasSessions && <Banner tone="info" message={t('lotForm.hasSessions')} />}
                <IdentitySection
                  values={values}
                  layer={getLayer(values)}
                  hasSessions={hasSessions}
                />
                <TargetsSection
                  values={values}
                  layer={getLayer(values)}
                  hasSpotTests={hasSpotTests}
                />
                {!hasSidePane && lanesSection}
                {isAreaLot && (
                  <BoundarySection
                    hasSummary={!hasMapPane}
                    projectId={project.id}
                    lotId={editor.recordId}
                  />
                )}
              </ScrollContent>
              {hasSidePane && lanesSection && (
                <ScrollContent style={tw`flex-1`} contentContainerStyle={tw`pl-0`}>
                  {lanesSection}
                </ScrollContent>
              )}
              {hasMapPane && (
                <View style={tw`flex-1 pb-3 pr-4 pt-1`}>
                  <BoundaryPane projectId={project.id} lotId={editor.recordId} />
                </View>
              )}
            </View>
            {isAreaLot && <BoundaryError />}
            <FieldRestorer storedValues={findLockedValues(repository, editor.recordId, values)} />
          </>
        );
      }}
    </FormScreen>
  );
}
