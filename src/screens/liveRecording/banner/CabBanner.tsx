import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useAppServices } from '../../../hooks/useAppServices';
import { useTheme } from '../../../theme/themes';
import { FLOATING_SHADOW, MAP_COLORS } from '../../../theme/tokens';
import { useLiveLayout } from '../useLiveLayout';

const SEVERITY_COLORS = {
  error: { backgroundColor: MAP_COLORS.farBelow, color: 'onHero' },
  warning: { backgroundColor: MAP_COLORS.below, color: 'onPrimary' },
  info: { backgroundColor: MAP_COLORS.above, color: 'onHero' },
} as const;

export interface CabBannerAppearance {
  severity: keyof typeof SEVERITY_COLORS;
  icon?: IconName;
  /** Otherwise the banner spans the map, and on a small map covers the content before it. */
  isCompact?: boolean;
}

interface CabBannerProps extends CabBannerAppearance {
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Solid, because a tint is invisible in sunlight. Mounting it alerts the driver once. */
export function CabBanner({
  severity,
  icon,
  isCompact = false,
  title,
  detail,
  children,
}: CabBannerProps): ReactElement {
  const { tw } = useTheme();
  const { device } = useAppServices();
  const { hasLargeMap, isNarrow } = useLiveLayout();
  const { backgroundColor, color } = SEVERITY_COLORS[severity];

  const alertDriver = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (severity !== 'info') {
      device.triggerHaptic('warning');
    }
  });
  useEffect(() => alertDriver(), []);

  return (
    <View
      style={[
        tw`flex-row items-center gap-1 rounded-block border-2 border-card px-2.5 py-1.5`,
        tw.style(isCompact ? 'max-w-full' : 'w-full', !isCompact && !hasLargeMap && 'absolute'),
        FLOATING_SHADOW,
        { backgroundColor },
      ]}>
      <View
        accessible
        role="alert"
        style={tw.style('shrink flex-row items-center gap-2.5', !isCompact && 'grow')}>
        {icon && !isNarrow && <Icon name={icon} size={20} color={color} />}
        <View style={tw`shrink`}>
          <AppText variant={hasLargeMap ? 'heading' : 'strong'} color={color}>
            {title}
          </AppText>
          {detail !== undefined && (hasLargeMap || !isCompact) && (
            <AppText variant={hasLargeMap ? 'body' : 'caption'} color={color}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
