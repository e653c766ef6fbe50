import { useState, type ReactElement, type ReactNode } from 'react';
import type { Point } from '../../domain/geometry/types';
import type { MapView } from '../../domain/grid/cellClasses';
import type { RollerPose } from '../../graphics/map/rollerPose';
import { useLocalization } from '../../hooks/useLocalization';
import type { LotCompaction } from '../../storage/compaction/types';
import { CellDetails } from '../CellDetails';
import { LotMap } from '../map/LotMap';
import { MapViewButton, MapViewTabs, useHasViewTabs } from '../map/MapViewTabs';
import { Sheet } from '../overlay/Sheet';

interface ResultMapProps {
  compaction: LotCompaction;
  views: MapView[];
  view: MapView;
  onViewChange: (view: MapView) => void;
  roller?: RollerPose | null;
  topContent: ReactNode;
}

/** A lot map with its view selector. A tap opens the values of a cell. */
export function ResultMap({ views, onViewChange, ...mapProps }: ResultMapProps): ReactElement {
  const { t } = useLocalization();
  const hasViewTabs = useHasViewTabs();
  const [selectedPoint, setSelectedPoint] = useState<Point | null>(null);
  const viewSelection = { views, value: mapProps.view, onChange: onViewChange };
  return (
    <>
      <LotMap
        selectedPoint={selectedPoint}
        onSelect={({ point }) => setSelectedPoint(point)}
        extraButtons={!hasViewTabs && <MapViewButton {...viewSelection} />}
        {...mapProps}
      />
      {hasViewTabs && <MapViewTabs {...viewSelection} />}
      {selectedPoint && (
        <Sheet title={t('live.cellDetails')} onClose={() => setSelectedPoint(null)}>
          <CellDetails compaction={mapProps.compaction} point={selectedPoint} />
        </Sheet>
      )}
    </>
  );
}
