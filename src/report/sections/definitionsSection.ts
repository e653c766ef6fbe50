import { CELL_SIZE_M } from '../../domain/grid/lotGeometry';
import { MIN_MOVING_SPEED_KMH } from '../../domain/sample';
import { createDivider, createRow } from '../layout/boxes';
import { createBlock, type Section } from '../layout/pagination';
import { createTableRow, joinTable } from '../layout/table';
import { createCaption, createText } from '../layout/text';
import type { ReportContext } from '../reportContext';

export function createDefinitionsSection({
  inputs: { lot, layerKind },
  localization: { t, formatter },
}: ReportContext): Section {
  const keys = [
    lot.mode === 'area' ? 'cell' : 'segment',
    'pass',
    'stiffness',
    layerKind === 'earthwork' ? 'change' : null,
    lot.targetTempMin === null ? null : 'temperature',
    'shares',
    'statistics',
    'notMeasured',
    'maps',
    'positions',
    'checksum',
    'scope',
  ] as const;
  const values = {
    cellSize: formatter.formatSetting(CELL_SIZE_M, 'width'),
    minSpeed: formatter.formatSetting(MIN_MOVING_SPEED_KMH, 'speed'),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    lotCompliance: t('result.headline.lotCompliance'),
    coverage: t('result.headline.coverage'),
    compliance: t('result.headline.compliance'),
  };
  const rows = keys
    .filter(key => key !== null)
    .map(key =>
      createTableRow(
        createRow([
          {
            width: 120,
            layout: createText(t(`report.definitions.${key}.term`), { variant: 'label' }),
          },
          { layout: createCaption(t(`report.definitions.${key}.text`, values)) },
        ]),
      ),
    );
  return {
    title: t('report.definitions.title'),
    blocks: [createBlock(joinTable({ header: createDivider(), rows }))],
  };
}
