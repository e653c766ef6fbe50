import { useNavigation } from '@react-navigation/native';
import type { MenuAction } from '../../components/overlay/MenuButton';
import { useLocalization } from '../../hooks/useLocalization';

const LINKS = [
  { key: 'verification', routeName: 'Verification', icon: 'clipboard-check' },
  { key: 'sessions', routeName: 'Sessions', icon: 'clock-rotate-left' },
  { key: 'replay', routeName: 'Replay', icon: 'circle-play' },
  { key: 'training', routeName: 'Training', icon: 'graduation-cap' },
  { key: 'export', routeName: 'Export', icon: 'file-export' },
] as const;

/** The screens that open from the result of a lot. */
export function useLotLinks(lotId: string): MenuAction[] {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return LINKS.map(({ key, routeName, icon }) => ({
    icon,
    label: t(`result.links.${key}.label`),
    hint: t(`result.links.${key}.hint`),
    onPress: () => navigation.navigate(routeName, { lotId }),
  }));
}
