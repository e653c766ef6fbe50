import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, CardHeading, Divider } from '../../components/Card';
import { Columns } from '../../components/layout/Columns';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { useSyncHeadline } from '../../hooks/useSyncHeadline';
import type { RouteProps } from '../../routes/types';
import { ThresholdPreview } from '../colorThresholds/ThresholdPreview';
import { DisplayCard } from './DisplayCard';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useLocalization();
  const account = useAccountStore(state => state.account);
  const syncHeadline = useSyncHeadline();
  const thresholds = useSetting('colorThresholds');

  const accountCard = (
    <Card>
      <ListRow
        icon="user"
        title={t('settings.account')}
        subtitle={[account?.displayName, account?.email].filter(Boolean).join('\n')}
        onPress={() => navigation.navigate('Account')}
      />
      <Divider />
      <ListRow
        icon="cloud-arrow-up"
        title={t('settings.sync')}
        subtitle={syncHeadline.text}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Card>
  );
  const thresholdsCard = (
    <Card>
      <CardHeading
        icon="palette"
        title={t('settings.thresholds.title')}
        subtitle={t('settings.thresholds.description')}
      />
      <ThresholdPreview view="stiffness" thresholds={thresholds} />
      <ThresholdPreview view="passes" thresholds={thresholds} />
      <ThresholdPreview view="speed" thresholds={thresholds} />
      <Button
        variant="tinted"
        icon="sliders"
        label={t('settings.thresholds.edit')}
        onPress={() => navigation.navigate('ColorThresholds')}
      />
    </Card>
  );

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Columns
          left={
            <>
              {accountCard}
              <DisplayCard />
            </>
          }
          right={thresholdsCard}
        />
      </ScrollContent>
    </Screen>
  );
}
