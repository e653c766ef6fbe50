import { memo, type ReactElement } from 'react';
import type { MapView } from '../../domain/grid/cellClasses';
import type { Lot } from '../../domain/records';
import { buildLegend } from '../../graphics/map/legend';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSetting';
import { MapLegend } from './MapLegend';

export const LotLegend = memo(({ lot, view }: { lot: Lot; view: MapView }): ReactElement => {
  const localization = useLocalization();
  const thresholds = useSetting('colorThresholds');
  return <MapLegend legend={buildLegend({ view, lot, thresholds }, localization)} />;
});
