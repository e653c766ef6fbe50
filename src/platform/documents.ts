import type { RefObject } from 'react';
import type { View } from 'react-native';

// Every path in this module is a `FileSystem` path.

export interface PdfPrinter {
  /** Prints self-contained HTML on A4 pages without margins. Concurrent calls are queued. */
  printPdf(html: string, outputPath: string): Promise<void>;
}

export interface ViewCapturer {
  /** The view must be mounted with `collapsable={false}` and must not contain a Google map. */
  capturePng(viewRef: RefObject<View | null>, outputPath: string): Promise<void>;
}

export interface SharedFile {
  path: string;
  /** The name that the recipient sees. It must contain no path separator. */
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface PickedDocument {
  fileName: string;
  /** Null when the document provider reports no size. */
  byteCount: number | null;
  readBytes(maxByteCount: number): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

/** The view fills its parent and runs no JavaScript. */
export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
}
