import type { ReactElement } from 'react';
import { Card, CardHeading } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MarkerRow } from '../../components/results/MarkerRow';
import type { Point } from '../../domain/geometry/types';
import { MARK_TOLERANCE_M } from '../../domain/training/compareTrainingRun';
import { useLocalization } from '../../hooks/useLocalization';
import type { MarkRow } from './trainingModel';

interface MarkCardProps {
  rows: MarkRow[];
  onShowPoint: (point: Point) => void;
}

export function MarkCard({ rows, onShowPoint }: MarkCardProps): ReactElement {
  const { t, formatter } = useLocalization();
  const distance = formatter.formatQuantity('distance', MARK_TOLERANCE_M, 0);
  return (
    <Card>
      <CardHeading
        title={t('training.marks.title')}
        subtitle={
          rows.length > 0 ? t('training.marks.hint', { distance }) : t('training.marks.none')
        }
      />
      {rows.map(row => (
        <MarkerRow
          key={row.marker.key}
          {...row}
          trailing={<Icon name="magnifying-glass-location" size={16} color="muted" />}
          onPress={() => onShowPoint(row.marker.point)}
        />
      ))}
    </Card>
  );
}
