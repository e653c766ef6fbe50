import type { LatLng } from '../../../domain/geometry/types';
import { calculateBoundaryArea, validateBoundary } from '../../../domain/geometry/validateBoundary';
import type { Localization } from '../../../i18n/localization';
import type { RecordRepository } from '../../../storage/records/recordRepository';

export interface NamedBoundary {
  title: string;
  subtitle: string;
  points: LatLng[];
}

/** `4 corners · 1,750 m²`. An invalid boundary has no area. */
export function describeBoundary(points: LatLng[], { t, formatter }: Localization): string {
  const cornerCount = t('boundary.cornerCount', { count: points.length });
  return validateBoundary(points)
    ? cornerCount
    : `${cornerCount} · ${formatter.formatQuantity('area', calculateBoundaryArea(points))}`;
}

export function listOtherBoundaries(
  repository: RecordRepository,
  projectId: string,
  lotId: string,
): NamedBoundary[] {
  return repository
    .listChildRecords('layers', projectId)
    .flatMap(layer =>
      repository
        .listChildRecords('lots', layer.id)
        .flatMap(({ id, name, boundary }) =>
          boundary && id !== lotId ? [{ title: name, subtitle: layer.name, points: boundary }] : [],
        ),
    );
}
