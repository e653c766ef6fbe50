import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Reads a PDF from standard input and writes the text of each page as a JSON array.

const data = new Uint8Array(await buffer(process.stdin));
const pdf = await getDocument({ data, verbosity: 0 }).promise;
const pageTexts = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  pageTexts.push(items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''));
}
console.log(JSON.stringify(pageTexts));
