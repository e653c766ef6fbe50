import { parseBoundary } from './boundaryFile';
import { parseLotFile } from './lotFile';
import { parseFile } from './parseFile';
import { parseReceiverLog } from './receiverLog';
import { parseReplayArguments } from './replayArguments';
import { replayLogs } from './replayLogs';
import { summarizeReplay, writeSamples } from './replayOutputs';
import { writePdf } from './writePdf';

/** Writes the output files that `args` names and resolves to the summary. */
export async function runReplay(args: string[]): Promise<Record<string, unknown>> {
  const { lotPath, logPaths, laneNumber, boundaryPath, samplesOutputPath, pdfOutputPath } =
    parseReplayArguments(args);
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
  return summarizeReplay(result);
}
