import { startLocalBackend } from '../backend/localBackend';
import { runJestProject } from './runJestProject';
import { runScript } from './runScript';

runScript(async addCleanup => {
  await startLocalBackend(addCleanup);
  return runJestProject(addCleanup, 'backend');
});
