import { range } from 'es-toolkit/math';

import { computeTileFrames, type TileFrame } from './tileLayout';

const VIEWPORT = { width: 370, height: 620 };
const ALL_LAYOUTS = range(1, 26).flatMap((personCount) =>
  range(3).map((screenCount) => computeTileFrames(VIEWPORT, { personCount, screenCount })),
);

function areOverlapping(a: TileFrame, b: TileFrame) {
  const overlapsHorizontally = a.left < b.left + b.width && b.left < a.left + a.width;
  return overlapsHorizontally && a.top < b.top + b.height && b.top < a.top + a.height;
}

test('no two tiles overlap with 1 to 25 people', () => {
  const overlappingLayouts = ALL_LAYOUTS.filter((frames) =>
    frames.some((a) => frames.some((b) => a !== b && areOverlapping(a, b))),
  );

  expect(overlappingLayouts).toEqual([]);
});

test('every tile is at least 100 points wide and high', () => {
  const sides = ALL_LAYOUTS.flat().flatMap(({ width, height }) => [width, height]);

  expect(Math.min(...sides)).toBeGreaterThanOrEqual(100);
});

test.each([
  { personCount: 1, screenCount: 0 },
  { personCount: 15, screenCount: 0 },
  { personCount: 2, screenCount: 1 },
  { personCount: 4, screenCount: 1 },
])('$personCount people and $screenCount screens fill the viewport', (counts) => {
  const frames = computeTileFrames(VIEWPORT, counts);

  expect(Math.max(...frames.map(({ top, height }) => top + height))).toBeCloseTo(VIEWPORT.height);
  expect(Math.max(...frames.map(({ left, width }) => left + width))).toBeCloseTo(VIEWPORT.width);
});
