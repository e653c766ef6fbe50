import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { createLocalProjection } from '../../domain/geometry/localProjection';
import type { Point } from '../../domain/geometry/types';
import type { MapView } from '../../domain/grid/cellClasses';
import { findCellAt } from '../../domain/grid/cellLookup';
import type { Cell } from '../../domain/grid/types';
import type { LotLocation } from '../../domain/records';
import { getLotBounds } from '../../graphics/map/lotBounds';
import type { RollerPose } from '../../graphics/map/rollerPose';
import { buildPolygonPath, type Viewport } from '../../graphics/map/viewport';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useLocalization } from '../../hooks/useLocalization';
import type { LotCompaction } from '../../storage/compaction/types';
import { useTheme } from '../../theme/themes';
import { CellLayer } from './CellLayer';
import { LaneLayer } from './LaneLayer';
import { LotLegend } from './LotLegend';
import { MapCanvas, type MapFrameProps } from './MapCanvas';
import { MapPill } from './MapPill';
import { MarkerLayer, type MapMarker } from './MarkerLayer';
import { RollerShape } from './RollerShape';
import { SelectedCell } from './SelectedCell';

const DRAWING_NOTICE_DELAY_MS = 400;

export interface MapSelection {
  point: Point;
  location: LotLocation;
  /** Null where nothing is covered. */
  cell: Cell | null;
}

interface LotMapProps extends MapFrameProps {
  compaction: LotCompaction;
  view: MapView;
  hasLegend?: boolean;
  roller?: RollerPose | null;
  markers?: readonly MapMarker[];
  selectedPoint?: Point | null;
  onSelect?: (selection: MapSelection) => void;
}

export function LotMap({
  compaction,
  view,
  hasLegend = true,
  roller,
  markers = [],
  selectedPoint,
  onSelect,
  topContent,
  ...frameProps
}: LotMapProps): ReactElement {
  const { t } = useLocalization();
  const { tw, colors } = useTheme();
  const [isDrawing, setIsDrawing] = useState(false);
  const isDrawingSlowly = useDelayedFlag(isDrawing, DRAWING_NOTICE_DELAY_MS);
  const { lot, geometry } = compaction;
  const projection = useMemo(() => lot.boundary && createLocalProjection(lot.boundary[0]), [lot]);

  function selectPoint(point: Point): void {
    onSelect?.({
      point,
      location: geometry.unprojectPoint(point),
      cell: findCellAt(compaction, point),
    });
  }

  function renderShapes(viewport: Viewport): ReactElement {
    const outlinePath = geometry.outline && buildPolygonPath(viewport, geometry.outline);
    return (
      <>
        {outlinePath && <Path d={outlinePath} fill={colors.card} fillOpacity={0.7} />}
        <CellLayer
          compaction={compaction}
          view={view}
          viewport={viewport}
          onBusyChange={setIsDrawing}
        />
        {outlinePath && (
          <Path
            testID="lotOutline"
            d={outlinePath}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
          />
        )}
        {lot.mode === 'lane' && <LaneLayer compaction={compaction} viewport={viewport} />}
        <MarkerLayer markers={markers} viewport={viewport} />
        {selectedPoint && (
          <SelectedCell point={selectedPoint} geometry={geometry} viewport={viewport} />
        )}
        {roller && <RollerShape pose={roller} viewport={viewport} />}
      </>
    );
  }

  return (
    <MapCanvas
      label={t('map.label', { lotName: lot.name, viewName: t(`map.view.${view}`) })}
      contentBounds={getLotBounds(compaction)}
      unprojectPoint={projection?.unprojectPoint}
      followedPoint={roller?.point}
      isLaneMap={lot.mode === 'lane'}
      onTap={onSelect && selectPoint}
      renderShapes={renderShapes}
      topContent={
        <>
          {topContent}
          {isDrawingSlowly && <MapPill>{t('map.drawing')}</MapPill>}
        </>
      }
      footer={
        hasLegend && (
          <View style={tw`border-t border-outline bg-card px-2.5 pb-1.5 pt-2`}>
            <LotLegend lot={lot} view={view} />
          </View>
        )
      }
      {...frameProps}
    />
  );
}
