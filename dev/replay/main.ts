import { runScript } from '../scripts/runScript';
import { runReplay } from './runReplay';

runScript(async () => {
  console.log(JSON.stringify(await runReplay(process.argv.slice(2)), null, 2));
  return 0;
});
