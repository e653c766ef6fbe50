import { runScript } from '../scripts/runScript';
import { runReplay } from './runReplay';

runScript(async () => {
  const summary = await runReplay(process.argv.slice(2)).catch((error: Error) => {
    // The messages of `parseArgs` and `JSON.parse` can span several lines.
    throw new Error(error.message.replace(/\s+/g, ' '));
  });
  console.log(JSON.stringify(summary, null, 2));
  return 0;
});
