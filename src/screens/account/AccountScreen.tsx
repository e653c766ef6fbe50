import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, Divider } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { SignInRequiredBanner } from '../../components/SignInRequiredBanner';
import { useAccountStore } from '../../hooks/useAccountStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecorderState } from '../../hooks/useRecorder';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { PasswordSheet } from './PasswordSheet';
import { SignOutSheet } from './SignOutSheet';

const SHEETS = {
  displayName: DisplayNameSheet,
  password: PasswordSheet,
  signOut: SignOutSheet,
  deletion: DeleteAccountSheet,
};

export function AccountScreen(): ReactElement | null {
  const { t } = useLocalization();
  const account = useAccountStore(state => state.account);
  const refreshDisplayName = useAccountStore(state => state.refreshDisplayName);
  const isRecording = useRecorderState(state => state.recording !== null);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const OpenSheet = sheetName && SHEETS[sheetName];

  useEffect(() => {
    refreshDisplayName();
  }, [refreshDisplayName]);

  if (account === null) {
    return null;
  }
  return (
    <Screen title={t('account.title')}>
      <ScrollContent isNarrow>
        <HeroCard
          label={t('account.signedInAs')}
          value={account.displayName || account.email.split('@')[0]}
          valueVariant="title">
          <AppText color="onHeroMuted">{account.email}</AppText>
        </HeroCard>
        <SignInRequiredBanner />
        <Card>
          <ListRow
            icon="user-pen"
            title={t('account.displayName.title')}
            subtitle={account.displayName || t('account.displayName.empty')}
            onPress={() => setSheetName('displayName')}
          />
          <Divider />
          <ListRow
            icon="key"
            title={t('account.password.title')}
            subtitle={t('account.password.subtitle')}
            onPress={() => setSheetName('password')}
          />
        </Card>
        {isRecording ? (
          <Banner tone="info" message={t('account.stopRecordingFirst')} />
        ) : (
          <Card>
            <ListRow
              icon="right-from-bracket"
              tone="neutral"
              title={t('account.signOut.title')}
              subtitle={t('account.signOut.subtitle')}
              onPress={() => setSheetName('signOut')}
            />
            <Divider />
            <ListRow
              icon="trash-can"
              tone="error"
              title={t('account.deletion.title')}
              subtitle={t('account.deletion.subtitle')}
              onPress={() => setSheetName('deletion')}
            />
          </Card>
        )}
      </ScrollContent>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
