import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapView } from '../../domain/grid/cellClasses';
import { useLocalization } from '../../hooks/useLocalization';
import { useLayout } from '../../theme/useLayout';
import type { IconName } from '../Icon';
import { Tabs } from '../Tabs';
import { MapChoiceButton } from './MapChoiceButton';

const MIN_SAFE_HEIGHT_FOR_TABS = 700;

const VIEW_ICONS: Record<MapView, IconName> = {
  targets: 'bullseye',
  stiffness: 'weight-hanging',
  passes: 'layer-group',
  lastTemperature: 'temperature-half',
  evaluatedTemperature: 'temperature-half',
  speed: 'gauge-high',
  change: 'arrow-trend-up',
};

interface MapViewSelectorProps {
  views: readonly MapView[];
  value: MapView;
  onChange: (view: MapView) => void;
}

export function useHasViewTabs(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useLayout().height - top - bottom >= MIN_SAFE_HEIGHT_FOR_TABS;
}

export function MapViewTabs({ views, ...selection }: MapViewSelectorProps): ReactElement {
  const { t } = useLocalization();
  const choices = views.map(view => ({
    value: view,
    icon: VIEW_ICONS[view],
    label: t(`map.viewTab.${view}`),
  }));
  return <Tabs isStacked choices={choices} {...selection} />;
}

/** Replaces `MapViewTabs` in a window that is too low for them. */
export function MapViewButton({
  views,
  ...buttonProps
}: PropsWithChildren<MapViewSelectorProps>): ReactElement {
  const { t } = useLocalization();
  const choices = views.map(view => ({
    value: view,
    icon: VIEW_ICONS[view],
    label: t(`map.view.${view}`),
  }));
  return (
    <MapChoiceButton
      icon={VIEW_ICONS[buttonProps.value]}
      title={t('map.selectView')}
      choices={choices}
      {...buttonProps}
    />
  );
}
