import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE =
  'usage: npm run replay -- LOT.json LOG.nmea [LOG.nmea ...] [--lane-number N] [--boundary FILE] ' +
  '[--samples-output FILE.jsonl] [--pdf-output FILE.pdf]';

interface ReplayArguments {
  lotPath: string;
  logPaths: string[];
  laneNumber: number;
  boundaryPath: string | undefined;
  samplesOutputPath: string | undefined;
  pdfOutputPath: string | undefined;
}

/** npm runs a script in the project root and passes the directory of the caller as INIT_CWD. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

export function parseReplayArguments(args: string[]): ReplayArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'lane-number': { type: 'string', default: '1' },
      boundary: { type: 'string' },
      'samples-output': { type: 'string' },
      'pdf-output': { type: 'string' },
    },
  });
  const [lotPath, ...logPaths] = positionals.map(resolvePath);
  if (logPaths.length === 0) {
    throw new Error(USAGE);
  }
  if (!/^[1-9]\d*$/.test(values['lane-number'])) {
    throw new Error(`--lane-number must be a positive integer, received ${values['lane-number']}`);
  }
  return {
    lotPath,
    logPaths,
    laneNumber: Number(values['lane-number']),
    boundaryPath: values.boundary && resolvePath(values.boundary),
    samplesOutputPath: values['samples-output'] && resolvePath(values['samples-output']),
    pdfOutputPath: values['pdf-output'] && resolvePath(values['pdf-output']),
  };
}
