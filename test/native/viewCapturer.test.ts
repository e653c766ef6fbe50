import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { nativeViewCapturer } from '../../src/platform/native/nativeViewCapturer';
import { DocumentDirectoryPath, getFile, putFile } from './doubles/fileSystemDouble';
import { describeBothPlatforms } from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystemDouble'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

describeBothPlatforms(() => {
  test('moves the captured image to outputPath', async () => {
    putFile('/tmp/capture.png', Platform.OS);
    captureRef.mockResolvedValue(`${Platform.OS === 'android' ? 'file://' : ''}/tmp/capture.png`);

    await nativeViewCapturer.capturePng({ current: {} }, 'reports/map.png');

    expect(getFile(`${DocumentDirectoryPath}/reports/map.png`).toString()).toBe(Platform.OS);
  });
});
