import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import type { LatLng } from '../../../domain/geometry/types';
import type { NamedBoundary } from './boundaryModel';

interface BoundaryChoiceSheetProps {
  title: string;
  boundaries: (NamedBoundary & { isUnusable?: boolean })[];
  onSelect: (points: LatLng[]) => void;
  onClose: () => void;
}

export function BoundaryChoiceSheet({
  title,
  boundaries,
  onSelect,
  onClose,
}: BoundaryChoiceSheetProps): ReactElement {
  function selectBoundary(points: LatLng[]): void {
    onSelect(points);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {boundaries.map(({ points, isUnusable, ...texts }, index) =>
        isUnusable ? (
          <ListRow key={index} {...texts} icon="ban" tone="neutral" />
        ) : (
          <ListRow
            key={index}
            {...texts}
            icon="draw-polygon"
            onPress={() => selectBoundary(points)}
          />
        ),
      )}
    </Sheet>
  );
}
