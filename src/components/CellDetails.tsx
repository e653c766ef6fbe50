import type { ReactElement } from 'react';
import type { Point } from '../domain/geometry/types';
import { findCellAt } from '../domain/grid/cellLookup';
import { useLocalization } from '../hooks/useLocalization';
import { createCellFigures } from '../report/figures/cellFigures';
import { formatLocation } from '../report/figures/formatLocation';
import type { LotCompaction } from '../storage/compaction/types';
import { AppText } from './AppText';
import { Divider } from './Card';
import { FigureGrid } from './results/FigureGrid';
import { ValueRow } from './ValueRow';

interface CellDetailsProps {
  compaction: LotCompaction;
  point: Point;
}

export function CellDetails({ compaction, point }: CellDetailsProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const cell = findCellAt(compaction, point);
  if (cell === null) {
    return <AppText color="muted">{t('result.cell.notCovered')}</AppText>;
  }
  return (
    <>
      <FigureGrid figures={createCellFigures(cell, compaction.lot, localization)} />
      <Divider />
      <ValueRow
        label={t('verification.weakAreas.location')}
        value={formatLocation(compaction.geometry.unprojectPoint(point), localization)}
      />
    </>
  );
}
