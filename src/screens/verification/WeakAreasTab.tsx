import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ScrollContent } from '../../components/layout/Screen';
import { MarkerRow } from '../../components/results/MarkerRow';
import { listWeakAreaMarkers } from '../../components/results/resultMarkers';
import type { Point } from '../../domain/geometry/types';
import type { Lot } from '../../domain/records';
import type { WeakAreaResult } from '../../domain/verification/weakAreas';
import { useLocalization } from '../../hooks/useLocalization';
import { describeWeakAreaCheck } from '../../report/figures/checkFigures';
import { createWeakAreaRows } from '../../report/figures/weakAreaRows';

interface WeakAreasTabProps {
  lot: Lot;
  weakAreas: WeakAreaResult | null;
  onShowPoint: (point: Point) => void;
}

export function WeakAreasTab({ lot, weakAreas, onShowPoint }: WeakAreasTabProps): ReactElement {
  const localization = useLocalization();
  const { finding, rule } = describeWeakAreaCheck(weakAreas, lot, localization);
  const markers = listWeakAreaMarkers(weakAreas);
  return (
    <ScrollContent>
      <Card>
        <AppText variant="strong">{finding}</AppText>
        {createWeakAreaRows(lot, weakAreas, localization).map(
          ({ area, minimum, location }, index) => (
            <MarkerRow
              key={markers[index].key}
              marker={markers[index]}
              title={localization.t('verification.weakAreas.row', { area, minimum })}
              subtitle={location}
              trailing={<Icon name="magnifying-glass-location" size={16} color="muted" />}
              onPress={() => onShowPoint(markers[index].point)}
            />
          ),
        )}
        <AppText variant="caption" color="muted">
          {rule}
        </AppText>
      </Card>
    </ScrollContent>
  );
}
