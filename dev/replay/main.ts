import { runScript } from '../scripts/runScript';
import { parseBoundary } from './boundaryFile';
import { parseLotFile } from './lotFile';
import { parseFile } from './parseFile';
import { parseReceiverLog } from './receiverLog';
import { parseReplayArguments } from './replayArguments';
import { replayLogs } from './replayLogs';
import { summarizeReplay, writePdf, writeSamples } from './replayOutputs';

runScript(async () => {
  const { lotPath, logPaths, laneNumber, boundaryPath, samplesOutputPath, pdfOutputPath } =
    parseReplayArguments(process.argv.slice(2));
  const boundary = boundaryPath ? parseFile(boundaryPath, parseBoundary) : undefined;
  const lotFile = parseFile(lotPath, bytes => parseLotFile(bytes.toString(), boundary));
  const logs = logPaths.map(logPath => parseFile(logPath, parseReceiverLog));
  const result = await replayLogs(lotFile, logs, laneNumber);
  if (samplesOutputPath) {
    await writeSamples(result, samplesOutputPath);
  }
  if (pdfOutputPath) {
    await writePdf(result, pdfOutputPath);
  }
  console.log(JSON.stringify(await summarizeReplay(result), null, 2));
  return 0;
});
