import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StateCard } from '../../components/StateCard';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import type { SettingsPage } from '../../platform/permissionClient';
import type { AccessProblem } from './accessProblems';

/** Null when the system prompt resolves the problem. */
const SETTINGS_PAGES: Record<
  Exclude<AccessProblem, 'bluetoothUnsupported'>,
  SettingsPage | null
> = {
  bluetoothDenied: null,
  bluetoothBlocked: 'app',
  bluetoothOff: 'bluetooth',
  locationDenied: null,
  locationBlocked: 'app',
  locationApproximate: 'app',
  locationOff: 'location',
};

export function AccessCard({ problem }: { problem: AccessProblem }): ReactElement {
  const { t } = useLocalization();
  const { requestPermission, openSettings } = useAccountServices().recording.accessMonitor;
  const permission = problem.startsWith('bluetooth') ? 'bluetooth' : 'location';
  const content = {
    icon: permission === 'bluetooth' ? 'tower-broadcast' : 'location-dot',
    title: t(`connection.access.${problem}.title`),
    message: t(`connection.access.${problem}.message`),
  } as const;

  if (problem === 'bluetoothUnsupported') {
    return <StateCard tone="neutral" {...content} />;
  }
  const label = t(`connection.access.${problem}.action`);
  const settingsPage = SETTINGS_PAGES[problem];
  if (settingsPage !== null) {
    return (
      <StateCard
        tone="warning"
        {...content}
        action={{ label, onPress: () => openSettings(settingsPage) }}
      />
    );
  }
  return (
    <StateCard
      tone="info"
      {...content}
      action={{ label, onPress: () => requestPermission(permission) }}>
      <Button
        variant="link"
        size="small"
        label={t('common.openSettings')}
        onPress={() => openSettings('app')}
      />
    </StateCard>
  );
}
