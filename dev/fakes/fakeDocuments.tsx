import { strToU8 } from 'fflate';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type {
  DocumentPicker,
  HtmlViewProps,
  PdfPrinter,
  PickedDocument,
  SharedFile,
  ShareSheet,
  ViewCapturer,
} from '../../src/platform/documents';
import type { FileSystem } from '../../src/platform/fileSystem';

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** Writes a PDF header followed by the HTML. */
export class FakePdfPrinter implements PdfPrinter {
  isFailing = false;
  readonly printedHtml: string[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async printPdf(html: string, outputPath: string): Promise<void> {
    if (this.isFailing) {
      throw new Error(`printing ${outputPath} failed`);
    }
    this.printedHtml.push(html);
    await this.fileSystem.appendBytes(outputPath, strToU8(`%PDF-1.4\n${html}`));
  }
}

export function createFakeViewCapturer(fileSystem: FileSystem): ViewCapturer {
  return {
    async capturePng(viewRef, outputPath) {
      if (viewRef.current === null) {
        throw new Error('viewRef.current is null');
      }
      await fileSystem.appendBytes(outputPath, PNG_SIGNATURE);
    },
  };
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: (SharedFile & { bytes: Uint8Array })[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(file: SharedFile): Promise<void> {
    const bytes = await this.fileSystem.readBytes(file.path, 0, Number.MAX_SAFE_INTEGER);
    this.sharedFiles.push({ ...file, bytes });
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Null cancels the picker. */
  selectedFile: { fileName: string; text: string } | null = null;

  async pickDocument(): Promise<PickedDocument | null> {
    if (this.selectedFile === null) {
      return null;
    }
    const bytes = strToU8(this.selectedFile.text);
    return {
      fileName: this.selectedFile.fileName,
      byteCount: bytes.length,
      readBytes: async maxByteCount => bytes.subarray(0, maxByteCount),
    };
  }
}

export function FakeHtmlView({ accessibilityLabel }: HtmlViewProps): ReactElement {
  return <View accessible aria-label={accessibilityLabel} />;
}
