import { generatePDF } from 'react-native-html-to-pdf';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createNativePdfPrinter } from '../../src/platform/native/nativePdfPrinter';
import { DocumentDirectoryPath, getFile, putFile, resetDisk } from './doubles/fileSystemDouble';
import { describeBothPlatforms } from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./doubles/fileSystemDouble'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const clock = new FakeClock();
const printer = createNativePdfPrinter(clock);
let isConverting = false;

async function convertExclusively({ html }) {
  if (isConverting) {
    throw new Error('CONVERSION_IN_PROGRESS');
  }
  isConverting = true;
  await Promise.resolve();
  isConverting = false;
  putFile('/tmp/output.pdf', `PDF of ${html}`);
  return { filePath: '/tmp/output.pdf' };
}

describeBothPlatforms(() => {
  beforeEach(() => {
    resetDisk();
    generatePDF.mockImplementation(convertExclusively);
  });

  test('prints on white A4 paper without padding', async () => {
    await printer.printPdf('report', 'reports/1.pdf');

    expect(generatePDF).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 595, height: 842, padding: 0, bgColor: '#FFFFFF' }),
    );
  });

  test('writes each of two concurrent documents to its own outputPath', async () => {
    await Promise.all([
      printer.printPdf('first', 'reports/1.pdf'),
      printer.printPdf('second', 'reports/2.pdf'),
    ]);

    expect(getFile(`${DocumentDirectoryPath}/reports/1.pdf`).toString()).toBe('PDF of first');
    expect(getFile(`${DocumentDirectoryPath}/reports/2.pdf`).toString()).toBe('PDF of second');
  });

  test('rejects when the conversion resolves without a file', async () => {
    generatePDF.mockResolvedValueOnce({ filePath: '/tmp/output.pdf' });

    await expect(printer.printPdf('report', 'reports/1.pdf')).rejects.toThrow('wrote no bytes');
  });

  test('continues with the next document after a conversion that never settles', async () => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([
      printer.printPdf('first', 'reports/1.pdf'),
      printer.printPdf('second', 'reports/2.pdf'),
    ]);

    await clock.advanceTime(60_000);

    expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
