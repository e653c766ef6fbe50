import { useState, type ReactElement } from 'react';
import type { FormErrors } from '../../components/forms/AppForm';
import { FormScreen } from '../../components/forms/FormScreen';
import { LotLoader } from '../../components/map/LotLoader';
import { findViolations } from '../../domain/fieldSchemas';
import type { RecordFields } from '../../domain/records';
import { RECORD_FIELD_SCHEMAS } from '../../domain/recordSchemas';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord, useRepository } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { generateId } from '../../storage/generateId';
import { SpotTestFields, type SpotTestDraft } from './SpotTestFields';

const EMPTY_DRAFT: SpotTestDraft = {
  location: null,
  rollerValue: null,
  sessionIds: [],
  referenceValue: null,
};

export function SpotTestFormScreen({ route }: RouteProps<'SpotTestForm'>): ReactElement {
  const { lotId, spotTestId } = route.params;
  const { t } = useLocalization();
  const repository = useRepository();
  const lot = useRecord('lots', lotId);
  const [recordId] = useState(() => spotTestId ?? generateId());
  const { location, sessionIds, rollerValue, referenceValue } =
    repository.getRecord('spotTests', recordId) ?? EMPTY_DRAFT;

  function validateDraft(draft: SpotTestDraft): FormErrors {
    return findViolations(RECORD_FIELD_SCHEMAS.spotTests, { ...draft, lotId });
  }

  /** Also restores a spot test that another device deleted while the form was open. */
  function saveDraft(draft: SpotTestDraft): void {
    const fields = { ...draft, lotId } as RecordFields<'spotTests'>;
    if (repository.getRecord('spotTests', recordId)) {
      repository.updateRecord('spotTests', recordId, fields);
    } else {
      repository.createRecord('spotTests', fields, recordId);
    }
  }

  return (
    <FormScreen
      title={t(spotTestId ? 'verification.spotTests.edit' : 'verification.spotTests.add')}
      subtitle={lot.name}
      initialValues={{ location, sessionIds, rollerValue, referenceValue }}
      validate={validateDraft}
      onSubmit={saveDraft}>
      {draft => (
        <LotLoader lotId={lotId}>
          {compaction => (
            <SpotTestFields compaction={compaction} spotTestId={recordId} draft={draft} />
          )}
        </LotLoader>
      )}
    </FormScreen>
  );
}
