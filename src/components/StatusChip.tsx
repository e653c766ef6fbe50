import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LotStatus } from '../domain/records';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../theme/themes';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Opaque, so that it keeps its contrast on a hero card and on the map. */
export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`shrink rounded-full bg-card`}>
      <View style={tw`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 bg-${tone}Tint`}>
        {icon && <Icon name={icon} size={10} color={tone} />}
        <AppText variant="chip" color={tone} numberOfLines={1} style={tw`shrink`}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const LOT_STATUS_APPEARANCES: Record<LotStatus, Omit<StatusChipProps, 'label'>> = {
  planned: { tone: 'info' },
  recording: { tone: 'error', icon: 'circle' },
  paused: { tone: 'warning', icon: 'pause' },
  completed: { tone: 'success' },
};

export function LotStatusChip({ status }: { status: LotStatus }): ReactElement {
  const { t } = useLocalization();
  return <StatusChip label={t(`common.lotStatus.${status}`)} {...LOT_STATUS_APPEARANCES[status]} />;
}
