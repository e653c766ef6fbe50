import type { LotGeometry } from '../../domain/grid/types';
import type { WeakAreaResult } from '../../domain/verification/weakAreas';
import type { SpotTestRow } from '../../report/figures/calibrationFigures';
import type { MapMarker } from '../map/MarkerLayer';

export function listWeakAreaMarkers(weakAreas: WeakAreaResult | null): MapMarker[] {
  return (weakAreas?.rankedAreas ?? []).map(({ number, point }) => ({
    key: `weakArea${number}`,
    point,
    label: String(number),
  }));
}

export function listSpotTestMarkers(rows: SpotTestRow[], geometry: LotGeometry): MapMarker[] {
  return rows.map(({ spotTest, number }) => ({
    key: spotTest.id,
    point: geometry.projectLocation(spotTest.location),
    label: String(number),
    shape: 'square',
  }));
}
