import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CollectionName } from '../domain/records';
import { useLocalization } from '../hooks/useLocalization';
import { useRepositoryValue } from '../hooks/useRecords';
import { FallbackScreen } from '../screens/fallback/FallbackScreen';

const COLLECTIONS_BY_PARAMETER: Record<string, CollectionName | undefined> = {
  projectId: 'projects',
  layerId: 'layers',
  lotId: 'lots',
};

/** Replaces a screen whose route parameters name a deleted record. */
export function RecordGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const isRecordMissing = useRepositoryValue(repository =>
    Object.entries(params).some(([parameterName, id]) => {
      const collection = COLLECTIONS_BY_PARAMETER[parameterName];
      return collection && typeof id === 'string' && !repository.getRecord(collection, id);
    }),
  );

  if (!isRecordMissing) {
    return children;
  }
  return (
    <FallbackScreen
      icon="trash-can"
      tone="neutral"
      title={t('common.missingRecord.title')}
      message={t('common.missingRecord.message')}
      action={{
        label: t('common.missingRecord.action'),
        onPress: () => navigation.dispatch(StackActions.popToTop()),
      }}
    />
  );
}
