import { SPECIAL_CHARACTER_NAME } from '../../test/support/reportContent';
import { createFileName } from './fileName';

function createPdfName(projectName, lotName) {
  return createFileName({ project: { name: projectName }, lot: { name: lotName } }, 'rev1.pdf');
}

test.each([
  [SPECIAL_CHARACTER_NAME, 'Km 2+400', 'b-A-B-b-1-1-Ü_Km-2-400_rev1.pdf'],
  ['Straße', '北区', 'Straße_北区_rev1.pdf'],
  ['..', '/\\:*?\0\u202E', 'rev1.pdf'],
])('the names %j and %j give %s', (projectName, lotName, expected) => {
  expect(createPdfName(projectName, lotName)).toBe(expected);
});

test('the longest names stay below 255 bytes', () => {
  expect(Buffer.byteLength(createPdfName('𠮷'.repeat(40), '𠮷'.repeat(40)))).toBeLessThan(255);
});
