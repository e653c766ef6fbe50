import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { collapseWhitespace } from '../../support/reportContent';

/** Returns the text of each page. pdfjs-dist is an ES module that Jest cannot load itself. */
export function readPdfPages(pdfBytes) {
  const scriptPath = path.join(__dirname, 'extractPdfText.mjs');
  const output = execFileSync(process.execPath, [scriptPath], {
    input: pdfBytes,
    encoding: 'utf8',
  });
  // Warnings of pdfjs-dist precede the result.
  return JSON.parse(output.trim().split('\n').at(-1)).map(collapseWhitespace);
}
