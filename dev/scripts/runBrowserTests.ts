import { startLocalBackend } from '../backend/localBackend';
import { findChromiumPath } from '../browser/launchBrowser';
import { startPreviewServer } from '../preview/previewServer';
import { runJestProject } from './runJestProject';
import { runScript } from './runScript';

runScript(async addCleanup => {
  const chromiumPath = findChromiumPath();
  await startLocalBackend(addCleanup);
  console.log('Building the browser preview…');
  const previewServer = await startPreviewServer({ port: 0 });
  addCleanup(previewServer.stopServer);
  return runJestProject(addCleanup, 'browser', {
    CHROMIUM_PATH: chromiumPath,
    PREVIEW_URL: previewServer.url,
  });
});
