import type { ReactElement } from 'react';
import { Card, CardHeading } from '../../components/Card';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Tabs, type Choice } from '../../components/Tabs';
import type { Settings } from '../../domain/settings';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';

interface SettingChoiceProps<K extends keyof Settings> {
  name: K;
  label: string;
  choices: Choice<Settings[K]>[];
}

function SettingChoice<K extends 'unitSystem' | 'language' | 'themePreference'>({
  name,
  label,
  choices,
}: SettingChoiceProps<K>): ReactElement {
  const { settingsStore } = useAppServices();
  const value = useSetting(name);
  return (
    <FieldFrame label={label}>
      <Tabs
        itemRole="radio"
        choices={choices}
        value={value}
        onChange={newValue => settingsStore.setState({ [name]: newValue })}
      />
    </FieldFrame>
  );
}

export function DisplayCard(): ReactElement {
  const { t } = useLocalization();
  return (
    <Card>
      <CardHeading icon="display" title={t('settings.display')} />
      <SettingChoice
        name="unitSystem"
        label={t('settings.units')}
        choices={[
          { value: 'metric', label: t('settings.unitSystem.metric') },
          { value: 'us', label: t('settings.unitSystem.us') },
        ]}
      />
      <SettingChoice
        name="language"
        label={t('settings.language')}
        choices={[
          { value: 'en', label: 'English' },
          { value: 'de', label: 'Deutsch' },
        ]}
      />
      <SettingChoice
        name="themePreference"
        label={t('settings.theme')}
        choices={[
          { value: 'system', label: t('settings.themePreference.system') },
          { value: 'light', icon: 'sun', label: t('settings.themePreference.light') },
          { value: 'dark', icon: 'moon', label: t('settings.themePreference.dark') },
        ]}
      />
    </Card>
  );
}
