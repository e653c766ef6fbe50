import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme/themes';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'circle-info',
  info: 'circle-info',
  success: 'circle-check',
  warning: 'triangle-exclamation',
  error: 'circle-exclamation',
};

interface BannerProps {
  tone: Tone;
  message: string;
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  /** Whether screen readers speak `message`. By default they do unless `tone` is neutral or info. */
  isAnnounced?: boolean;
}

/** Opaque, so that it keeps its contrast as a toast. */
export function Banner({
  tone,
  message,
  detail,
  icon = DEFAULT_ICONS[tone],
  action,
  isAnnounced = tone !== 'neutral' && tone !== 'info',
}: BannerProps): ReactElement {
  const { tw } = useTheme();
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View style={tw`rounded-plate bg-card`}>
      <View
        style={tw`flex-row flex-wrap items-center justify-end gap-2 rounded-plate p-3 bg-${tone}Tint`}>
        {/* Yoga ignores the basis of a child that can both grow and shrink. */}
        <View accessible style={tw`grow basis-44 flex-row items-center gap-3`}>
          <Icon name={icon} color={tone} />
          <View style={tw`flex-1`}>
            <AppText variant="label" color={tone}>
              {message}
            </AppText>
            {detail ? <AppText variant="caption">{detail}</AppText> : null}
          </View>
        </View>
        {action && <Button variant="secondary" size="small" {...action} />}
      </View>
    </View>
  );
}
