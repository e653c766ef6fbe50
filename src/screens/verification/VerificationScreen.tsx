import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { LotLoader } from '../../components/map/LotLoader';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord } from '../../hooks/useRecords';
import type { RouteProps } from '../../routes/types';
import { VerificationTabs, type VerificationTab } from './VerificationTabs';

export function VerificationScreen({
  navigation,
  route,
}: RouteProps<'Verification'>): ReactElement {
  const { lotId } = route.params;
  const { t } = useLocalization();
  const lot = useRecord('lots', lotId);
  const [tab, setTab] = useState<VerificationTab>('checks');
  return (
    <Screen
      title={t('verification.title')}
      subtitle={lot.name}
      headerActions={
        <IconButton
          icon="sliders"
          label={t('verification.rules.title')}
          onPress={() => navigation.navigate('VerificationRules', { lotId })}
        />
      }>
      <LotLoader lotId={lotId}>
        {compaction => <VerificationTabs compaction={compaction} tab={tab} onTabChange={setTab} />}
      </LotLoader>
    </Screen>
  );
}
