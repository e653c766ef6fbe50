import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { StatusChip, type StatusChipProps } from '../../components/StatusChip';
import { useLocalization } from '../../hooks/useLocalization';
import { useConnectionState, useLiveState } from '../../hooks/useRecorder';
import { MISSING_VALUE } from '../../i18n/formatter';
import { getDisplayName } from '../../receiver/advertisedName';
import type { SourceStatus } from '../../receiver/measurementSource';
import { getDataSource } from '../../recording/machineSettings';

const STATUS_APPEARANCES: Record<SourceStatus, Omit<StatusChipProps, 'label'>> = {
  disconnected: { tone: 'neutral', icon: 'link-slash' },
  connecting: { tone: 'info', icon: 'rotate' },
  connected: { tone: 'success', icon: 'check' },
  reconnecting: { tone: 'warning', icon: 'rotate' },
};

export function ConnectionHero(): ReactElement {
  const { t, formatter } = useLocalization();
  const connectionState = useConnectionState(state => state);
  const accuracy = useLiveState(({ sample }) =>
    formatter.formatAccuracy(sample?.accuracyM ?? null),
  );
  const { status, machine, peripheral } = connectionState;
  const name =
    machine?.name ?? getDisplayName(peripheral?.name ?? null) ?? t('connection.newMachine');
  const description = [
    ...(machine ? [t(`common.machineType.${machine.type}`)] : []),
    t(`common.dataSource.${getDataSource(connectionState)}`),
  ].join(' · ');
  const machineValues = [
    {
      label: t('connection.drum'),
      value: formatter.formatQuantity('width', machine?.drumWidthM ?? null),
    },
    { label: t('connection.stiffnessUnit'), value: machine?.stiffnessUnit ?? MISSING_VALUE },
    { label: t('connection.gps'), value: accuracy },
  ];

  return (
    <HeroCard
      label={t('connection.machine')}
      value={status === 'disconnected' ? t('connection.noMachine') : name}
      valueVariant="title"
      badge={
        <StatusChip label={t(`connection.status.${status}`)} {...STATUS_APPEARANCES[status]} />
      }
      secondaryValues={status === 'disconnected' ? [] : machineValues}>
      <AppText aria-live="polite" variant="caption" color="onHeroMuted">
        {status === 'connected' ? description : t(`connection.statusHint.${status}`)}
      </AppText>
    </HeroCard>
  );
}
