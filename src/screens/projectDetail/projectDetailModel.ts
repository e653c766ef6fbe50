import { getLotStatus } from '../../domain/lotRules';
import type { Layer, Lot, LotStatus } from '../../domain/records';
import type { RecordRepository } from '../../storage/records/recordRepository';

export interface LotItem {
  lot: Lot;
  status: LotStatus;
  reportCount: number;
}

/** `key` and `data` are the names that `SectionList` requires. */
export interface LayerSection {
  key: string;
  layer: Layer;
  data: LotItem[];
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function listLotItems(repository: RecordRepository, layerId: string): LotItem[] {
  return repository
    .listChildRecords('lots', layerId)
    .map(lot => ({
      lot,
      status: getLotStatus(repository.listChildRecords('sessions', lot.id)),
      reportCount: repository.listChildRecords('reports', lot.id).length,
    }))
    .sort((first, second) => nameCollator.compare(first.lot.name, second.lot.name));
}

/** The top layer is first, as in a cross-section of the road. */
export function listLayerSections(repository: RecordRepository, projectId: string): LayerSection[] {
  return [...repository.listChildRecords('layers', projectId)]
    .sort(
      (first, second) =>
        second.order - first.order || nameCollator.compare(first.name, second.name),
    )
    .map(layer => ({ key: layer.id, layer, data: listLotItems(repository, layer.id) }));
}
