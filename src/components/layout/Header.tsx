import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { IconButton } from '../Button';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  headerActions?: ReactNode;
  /** A large title without a back button. */
  isRoot?: boolean;
  /** Replaces the navigation to the previous screen. */
  onBack?: () => void;
}

export function Header({
  title,
  subtitle,
  headerActions,
  isRoot = false,
  onBack,
}: HeaderProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const navigation = useContext(NavigationContext);

  function leaveScreen(): void {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation?.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <View style={tw.style('min-h-16 flex-row items-center', isRoot ? 'px-4' : 'pr-3')}>
      {!isRoot && (
        <IconButton
          icon="chevron-left"
          size={56}
          label={t('common.back')}
          onPress={onBack ?? leaveScreen}
          style={tw`-mr-2`}
        />
      )}
      <View style={tw`mr-2 flex-1`}>
        <AppText role="heading" variant={isRoot ? 'title' : 'subheading'} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={tw`max-w-3/5 flex-row items-center gap-1`}>{headerActions}</View>
    </View>
  );
}
