import { generatePDF } from 'react-native-html-to-pdf';
import type { Clock } from '../clock';
import type { PdfPrinter } from '../documents';
import { runWithTimeout } from '../runWithTimeout';
import { createTaskQueue } from '../taskQueue';
import { readFileSize, replaceFile, resolveDocumentPath } from './absoluteFiles';

/** A4 in points. The iOS defaults are a padding of 10 and beige paper. */
const PAGE_OPTIONS = { width: 595, height: 842, padding: 0, bgColor: '#FFFFFF' };

/** The iOS conversion never settles when its web view fails. */
const PRINT_TIMEOUT_MS = 60_000;

export function createNativePdfPrinter(clock: Clock): PdfPrinter {
  // A concurrent conversion is rejected on Android and replaces the pending one on iOS.
  const enqueueTask = createTaskQueue();
  return {
    printPdf: (html, outputPath) =>
      enqueueTask(async () => {
        const { filePath } = await runWithTimeout(clock, PRINT_TIMEOUT_MS, () =>
          generatePDF({ ...PAGE_OPTIONS, html, shouldPrintBackgrounds: true }),
        );
        // iOS resolves even when it could not write the file.
        if (!(await readFileSize(filePath))) {
          throw new Error(`generatePDF wrote no bytes to ${filePath}`);
        }
        await replaceFile(filePath, resolveDocumentPath(outputPath));
      }),
  };
}
