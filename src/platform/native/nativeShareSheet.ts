import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../documents';
import { removeIfPresent, resolveDocumentPath } from './absoluteFiles';

/** The library's Android file provider does not expose the document directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export function createNativeShareSheet(): ShareSheet {
  // A recipient can read its copy after the sheet has closed, so copies stay until the next launch.
  const cleanup = removeIfPresent(SHARE_DIRECTORY).catch(() => undefined);
  return {
    async shareFile({ path, fileName, mimeType }) {
      if (/^\.*$|\//.test(fileName)) {
        throw new Error(`fileName must be a single path segment, received "${fileName}"`);
      }
      const copyPath = `${SHARE_DIRECTORY}/${fileName}`;
      await cleanup;
      await mkdir(SHARE_DIRECTORY);
      await removeIfPresent(copyPath);
      await copyFile(resolveDocumentPath(path), copyPath);
      await Share.open({
        url: `file://${encodeURI(SHARE_DIRECTORY)}/${encodeURIComponent(fileName)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
