import { markup } from './markup';
import { createBlock, paginateSections } from './pagination';

function createItem(name, height) {
  return () => ({ height, content: markup`[${name}]` });
}

function createTableBlock(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => createItem(index + 1, 100));
  return { header: createItem('header', 20), rows };
}

/** Resolves to the item names on each page. A page has room for eight table rows. */
async function paginateBlocks(...blocksBySection) {
  const pages = await paginateSections(
    blocksBySection.map(blocks => ({ title: '', blocks })),
    {
      contentSize: { width: 100, height: 900 },
      createHeading: (index, isContinued) => createItem('AB'[index] + (isContinued ? '…' : ''), 20),
      yieldWhenDue: async () => {},
    },
  );
  return pages.map(page => page.content.source.match(/(?<=\[)[^\]]+/g).join(' '));
}

test('sections that fit share a page', async () => {
  expect(await paginateBlocks([createTableBlock(1)], [createTableBlock(2)])).toEqual([
    'A header 1 B header 1 2',
  ]);
});

test('a split table repeats its heading and header', async () => {
  expect(await paginateBlocks([createTableBlock(12)])).toEqual([
    'A header 1 2 3 4 5 6 7 8',
    'A… header 9 10 11 12',
  ]);
});

test('a split leaves at least three rows on the next page', async () => {
  expect(await paginateBlocks([createTableBlock(9)])).toEqual([
    'A header 1 2 3 4 5 6',
    'A… header 7 8 9',
  ]);
});

test('a heading moves to the next page when fewer than three rows fit below it', async () => {
  expect(
    await paginateBlocks([createBlock(createItem('map', 550))], [createTableBlock(6)]),
  ).toEqual(['A map', 'B header 1 2 3 4 5 6']);
});
