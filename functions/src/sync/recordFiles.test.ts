import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { readFileRange } from './recordFiles';

const FILE_BYTES = Uint8Array.from({ length: 10 }, (_, index) => index + 1);
const OVERLAPPING_RANGES = [
  [0, 3],
  [0, 6],
  [3, 5],
  [6, 10],
];

test.each([
  [0, 10, 10],
  [4, 10, 10],
  [1, 6, 6],
  [10, 6, 10],
])(
  'reads overlapping parts from offset %i with a limit of %i up to offset %i',
  async (byteOffset, maxByteCount, expectedEndOffset) => {
    const fileStore = new FakeFileStore();
    for (const [startOffset, endOffset] of OVERLAPPING_RANGES) {
      await fileStore.putPart('file', {
        endOffset,
        bytes: FILE_BYTES.subarray(startOffset, endOffset),
      });
    }

    const bytes = await readFileRange(fileStore, 'file', byteOffset, maxByteCount);

    expect(bytes).toEqual(FILE_BYTES.slice(byteOffset, expectedEndOffset));
  },
);
