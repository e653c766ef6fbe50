import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker } from '../documents';
import { convertUriToPath, readFileRange } from './absoluteFiles';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`failed to copy ${uri}: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: document providers do not agree on the types of GeoJSON, KML and CSV.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      // iOS moves the picked file, so a second copy would fail.
      let cachedPath: Promise<string> | null = null;
      return {
        fileName: name ?? '',
        byteCount: size ?? null,
        async readBytes(maxByteCount) {
          cachedPath ??= copyToCache(uri);
          return readFileRange(await cachedPath, 0, maxByteCount);
        },
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
