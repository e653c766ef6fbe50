import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { HeroGradient } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { LOGO_SVG } from '../../graphics/logo';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { CompactionIllustration } from './CompactionIllustration';

const MIN_HEIGHT_FOR_ILLUSTRATION = 680;
const MIN_HEIGHT_FOR_CARD = 440;
const LOGO_SIZE = 56;
const FEATURES = [
  { icon: 'map-location-dot', messageKey: 'account.brand.liveMap' },
  { icon: 'file-circle-check', messageKey: 'account.brand.report' },
  { icon: 'cloud-arrow-up', messageKey: 'account.brand.offline' },
] as const;

interface BrandProps {
  /** The height above the keyboard. Decoration is omitted when the form needs the space. */
  availableHeight: number;
}

function BrandHeading(): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-4`}>
      <SvgXml aria-hidden xml={LOGO_SVG} width={LOGO_SIZE} height={LOGO_SIZE} />
      <View style={tw`flex-1`}>
        <AppText role="heading" variant="value" color="onHero">
          {t('account.brand.name')}
        </AppText>
        <AppText variant="small" color="onHeroMuted">
          {t('account.brand.tagline')}
        </AppText>
      </View>
    </View>
  );
}

/** Above the form, in portrait. */
export function BrandCard({ availableHeight }: BrandProps): ReactElement | null {
  const { tw } = useTheme();
  if (availableHeight < MIN_HEIGHT_FOR_CARD) {
    return null;
  }
  return (
    <View style={tw`gap-5 overflow-hidden rounded-hero bg-heroMiddle p-5`}>
      <HeroGradient />
      <BrandHeading />
      {availableHeight >= MIN_HEIGHT_FOR_ILLUSTRATION && <CompactionIllustration />}
    </View>
  );
}

/** Beside the form, in landscape. */
export function BrandPanel({ availableHeight }: BrandProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const hasIllustration = availableHeight >= MIN_HEIGHT_FOR_ILLUSTRATION;
  return (
    <View style={tw`flex-1 py-4 pl-4`}>
      <View
        style={tw.style(
          'flex-1 justify-between gap-4 overflow-hidden rounded-hero bg-heroMiddle',
          hasIllustration ? 'p-12' : 'p-6',
        )}>
        <HeroGradient />
        <BrandHeading />
        {hasIllustration && <CompactionIllustration />}
        <View style={tw`gap-4`}>
          {FEATURES.map(({ icon, messageKey }) => (
            <View key={icon} style={tw`flex-row items-center gap-4`}>
              <View style={tw`w-7 items-center`}>
                <Icon name={icon} size={20} color="onHeroMuted" />
              </View>
              <AppText
                variant={hasIllustration ? 'body' : 'small'}
                color="onHero"
                style={tw`flex-1`}>
                {t(messageKey)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
