import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import {
  MAX_IMPORT_BYTE_COUNT,
  readBoundaryFile,
} from '../../../domain/boundaryImport/readBoundaryFile';
import type { BoundaryCandidate, ImportResult } from '../../../domain/boundaryImport/types';
import type { LatLng } from '../../../domain/geometry/types';
import { useAppServices } from '../../../hooks/useAppServices';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatImportProblem } from '../../../i18n/formatImportProblem';
import type { Localization } from '../../../i18n/localization';
import type { PickedDocument } from '../../../platform/documents';
import { BoundaryChoiceSheet } from './BoundaryChoiceSheet';
import { describeBoundary } from './boundaryModel';
import { ToolButton } from './ToolButton';

async function readDocument(document: PickedDocument): Promise<ImportResult> {
  if ((document.byteCount ?? 0) > MAX_IMPORT_BYTE_COUNT) {
    return { problem: { code: 'fileTooLarge' } };
  }
  // The extra byte reveals an oversized file whose provider reports no size.
  return readBoundaryFile(await document.readBytes(MAX_IMPORT_BYTE_COUNT + 1));
}

function describeCandidate(
  { points, problem, columnOrder }: BoundaryCandidate,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  if (problem) {
    return formatImportProblem(problem, localization);
  }
  return columnOrder
    ? t('boundary.position', {
        lat: formatter.formatNumber(points[0].lat, 5),
        longitude: formatter.formatNumber(points[0].lng, 5),
      })
    : describeBoundary(points, localization);
}

function getCandidateTitle(
  candidates: BoundaryCandidate[],
  index: number,
  { t }: Localization,
): string {
  const { name, columnOrder } = candidates[index];
  if (name !== '' && candidates.filter(candidate => candidate.name === name).length === 1) {
    return name;
  }
  const qualifier = columnOrder
    ? t(`boundary.columnOrder.${columnOrder}`)
    : t('boundary.polygon', { number: index + 1 });
  return name === '' ? qualifier : `${name} · ${qualifier}`;
}

export function ImportButton({ onImport }: { onImport: (points: LatLng[]) => void }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { documentPicker } = useAppServices();
  const [result, setResult] = useState<ImportResult | null>(null);

  async function importFile(): Promise<void> {
    const document = await documentPicker.pickDocument();
    const newResult = document && (await readDocument(document));
    if (newResult && 'candidates' in newResult && newResult.candidates.length === 1) {
      onImport(newResult.candidates[0].points);
      setResult(null);
    } else {
      setResult(newResult);
    }
  }

  return (
    <>
      <ToolButton icon="file-import" label={t('boundary.import')} onPress={importFile} />
      {result && 'problem' in result && (
        <Sheet title={t('boundary.problem.title')} onClose={() => setResult(null)}>
          <Banner tone="error" message={formatImportProblem(result.problem, localization)} />
          <Button
            icon="file-import"
            label={t('boundary.problem.chooseAnother')}
            onPress={importFile}
          />
        </Sheet>
      )}
      {result && 'candidates' in result && (
        <BoundaryChoiceSheet
          title={t(
            result.candidates[0].columnOrder ? 'boundary.chooseOrder' : 'boundary.choosePolygon',
          )}
          boundaries={result.candidates.map((candidate, index) => ({
            title: getCandidateTitle(result.candidates, index, localization),
            subtitle: describeCandidate(candidate, localization),
            points: candidate.points,
            isUnusable: candidate.problem !== null,
          }))}
          onSelect={onImport}
          onClose={() => setResult(null)}
        />
      )}
    </>
  );
}
