import { formatLocation } from '../figures/formatLocation';
import type { Section } from '../layout/pagination';
import { createTable, type TableColumn } from '../layout/table';
import { formatCornerName } from '../maps/panelAnnotations';
import type { ReportContext } from '../reportContext';

const CORNERS_PER_ROW = 3;

export function createBoundarySection({ inputs, localization }: ReportContext): Section {
  const { t } = localization;
  const corners = (inputs.lot.boundary ?? []).map((corner, index) => [
    formatCornerName(index),
    formatLocation(corner, localization),
  ]);
  const cornerColumns: TableColumn[] = [
    { label: t('report.boundary.corner'), variant: 'strong', width: 38 },
    { label: t('report.boundary.coordinates') },
  ];
  const columns = Array.from({ length: CORNERS_PER_ROW }, () => cornerColumns).flat();
  const rows = Array.from({ length: Math.ceil(corners.length / CORNERS_PER_ROW) }, (_, index) =>
    corners.slice(index * CORNERS_PER_ROW, (index + 1) * CORNERS_PER_ROW).flat(),
  );
  return {
    title: t('report.boundary.title'),
    blocks: rows.length === 0 ? [] : [createTable(columns, rows)],
  };
}
