import type {
  DocumentPicker,
  PdfPrinter,
  PickedDocument,
  ShareSheet,
  ViewCapturer,
} from '../../src/platform/documents';
import type { FileSystem } from '../../src/platform/fileSystem';

async function saveResponse(
  fileSystem: FileSystem,
  response: Response,
  path: string,
): Promise<void> {
  if (!response.ok) {
    throw new Error(
      `creating ${path} failed with status ${response.status}: ${await response.text()}`,
    );
  }
  await fileSystem.removePath(path);
  await fileSystem.appendBytes(path, new Uint8Array(await response.arrayBuffer()));
}

/** Prints with the Chromium of the preview server. */
export function createBrowserPdfPrinter(fileSystem: FileSystem): PdfPrinter {
  return {
    async printPdf(html, outputPath) {
      await saveResponse(
        fileSystem,
        await fetch('/print', { method: 'POST', body: html }),
        outputPath,
      );
    },
  };
}

/** Draws the SVG elements of the view. */
export function createBrowserViewCapturer(fileSystem: FileSystem): ViewCapturer {
  return {
    async capturePng(viewRef, outputPath) {
      const element = viewRef.current as unknown as HTMLElement;
      const canvas = document.createElement('canvas');
      canvas.width = element.offsetWidth;
      canvas.height = element.offsetHeight;
      for (const svg of Array.from(element.querySelectorAll('svg'))) {
        const image = new Image();
        image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
        await image.decode();
        canvas.getContext('2d')?.drawImage(image, 0, 0);
      }
      await saveResponse(fileSystem, await fetch(canvas.toDataURL()), outputPath);
    },
  };
}

/** Downloads the file. */
export function createBrowserShareSheet(fileSystem: FileSystem): ShareSheet {
  return {
    async shareFile({ path, fileName, mimeType }) {
      const bytes = await fileSystem.readBytes(path, 0, Number.MAX_SAFE_INTEGER);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      link.download = fileName;
      link.click();
    },
  };
}

function wrapFile(file: File): PickedDocument {
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async maxByteCount =>
      new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer()),
  };
}

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? wrapFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
