import { range } from 'es-toolkit/math';

import { getSingleTileSize, splitIntoRows } from './mediaLayout';

test.each([
  [2, [2]],
  [3, [1, 2]],
  [4, [2, 2]],
  [6, [3, 3]],
  [10, [1, 3, 3, 3]],
])('%i images make rows of %j', (count, expectedLengths) => {
  expect(splitIntoRows(range(count)).map((row) => row.length)).toEqual(expectedLengths);
});

test('a portrait photo keeps its proportions within the height limit', () => {
  expect(getSingleTileSize({ width: 3000, height: 4000 }, 280)).toEqual({
    width: 240,
    height: 320,
  });
});

test('a very wide image stays tall enough to tap', () => {
  expect(getSingleTileSize({ width: 5000, height: 1 }, 280)).toEqual({ width: 280, height: 112 });
});
