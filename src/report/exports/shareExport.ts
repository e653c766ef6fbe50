import { strToU8 } from 'fflate';
import type { PlatformServices } from '../../platform/platformServices';
import type { AccountStorage } from '../../storage/accountStorage';
import { generateId } from '../../storage/generateId';
import { createFileName } from '../fileName';
import { createAbortableSlicer, throwIfAborted, type TaskControls } from '../longTask';
import type { ReportInputs } from '../reportInputs';
import { cellGeoJsonExporter } from './cellGeoJson';
import { sampleCsvExporter } from './sampleCsv';
import type { Exporter, ExportOutput } from './types';

const CHUNK_ITEM_COUNT = 256;

export type ExportFormat = 'csv' | 'geojson';

export const EXPORTERS: Record<ExportFormat, Exporter> = {
  csv: sampleCsvExporter,
  geojson: cellGeoJsonExporter,
};

interface ExportOptions extends TaskControls {
  platform: Pick<PlatformServices, 'clock' | 'fileSystem' | 'shareSheet'>;
  storage: AccountStorage;
}

function openExportOutput(
  path: string,
  expectedItemCount: number,
  { platform, signal, onProgress }: ExportOptions,
): ExportOutput {
  const yieldWhenDue = createAbortableSlicer(platform.clock, signal);
  let itemCount = 0;

  function appendText(text: string): Promise<void> {
    return platform.fileSystem.appendBytes(path, strToU8(text));
  }

  return {
    appendText,
    async appendItems(items, formatItem) {
      for (let index = 0; index < items.length; index += CHUNK_ITEM_COUNT) {
        await yieldWhenDue();
        await appendText(
          items
            .slice(index, index + CHUNK_ITEM_COUNT)
            .map(formatItem)
            .join(''),
        );
      }
      itemCount += items.length;
      // A running recording adds samples during the export.
      onProgress?.(itemCount / Math.max(expectedItemCount, itemCount));
      await yieldWhenDue();
    },
  };
}

/** The share sheet keeps its own copy, so the file exists only during this call. */
export async function shareExport(
  format: ExportFormat,
  inputs: ReportInputs,
  options: ExportOptions,
): Promise<void> {
  const { fileSystem, shareSheet } = options.platform;
  const { accountDirectory, sampleStore } = options.storage;
  const { fileNameSuffix, mimeType, countItems, writeContent } = EXPORTERS[format];
  const exportDirectory = `${accountDirectory}/exports`;
  const path = `${exportDirectory}/${generateId()}`;
  // A process that ends during an export leaves its file behind.
  await fileSystem.removePath(exportDirectory);
  try {
    await writeContent(openExportOutput(path, countItems(inputs), options), inputs, sampleStore);
    throwIfAborted(options.signal);
    await shareSheet.shareFile({
      path,
      fileName: createFileName(inputs, fileNameSuffix),
      mimeType,
    });
  } finally {
    await fileSystem.removePath(path);
  }
}
