import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../documents';
import { convertUriToPath, replaceFile, resolveDocumentPath } from './absoluteFiles';

export const nativeViewCapturer: ViewCapturer = {
  async capturePng(viewRef, outputPath) {
    const uri = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    await replaceFile(convertUriToPath(uri), resolveDocumentPath(outputPath));
  },
};
