import type { SampleStore } from '../../storage/samples/types';
import type { LotResults } from '../figures/types';
import type { ReportInputs } from '../reportInputs';

export interface ExportOutput {
  appendText(text: string): Promise<void>;
  /** Appends the text of each item, and counts the items toward the progress. */
  appendItems<T>(items: readonly T[], formatItem: (item: T) => string): Promise<void>;
}

export interface Exporter {
  fileNameSuffix: string;
  mimeType: string;
  countItems(results: LotResults): number;
  writeContent(output: ExportOutput, inputs: ReportInputs, sampleStore: SampleStore): Promise<void>;
}
