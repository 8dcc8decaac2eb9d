import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { spacing } from '@/theme/metrics';

const GAP = spacing.sm;
const MIN_TILE_HEIGHT = 112;
const MIN_SCREEN_HEIGHT_RATIO = 0.64;
const SELF_VIEW_WIDTH_RATIO = 0.3;

export type Size = { width: number; height: number };
export type TileFrame = Size & { top: number; left: number };

type TileCounts = { screenCount: number; personCount: number };

/**
 * Returns the frames of the shared screens, then of the people. Tiles fill `viewport` until they
 * reach their minimum size, and continue below it after that.
 */
export function computeTileFrames(viewport: Size, counts: TileCounts): TileFrame[] {
  const { screenCount, personCount } = counts;
  const columnCount = getColumnCount(counts);
  const rows = chunk(range(personCount), columnCount);
  const columnWidth = divideLength(viewport.width, columnCount);
  const minScreenHeight = viewport.width * MIN_SCREEN_HEIGHT_RATIO;

  const heightForRows = viewport.height - screenCount * (minScreenHeight + GAP);
  const maxRowHeight = screenCount > 0 ? columnWidth : Infinity;
  const rowHeight = Math.max(
    MIN_TILE_HEIGHT,
    Math.min(maxRowHeight, divideLength(heightForRows, rows.length)),
  );
  const heightForScreens = viewport.height - rows.length * (rowHeight + GAP);
  const screenHeight = Math.max(minScreenHeight, divideLength(heightForScreens, screenCount));

  const screenFrames = range(screenCount).map((index) => ({
    top: index * (screenHeight + GAP),
    left: 0,
    width: viewport.width,
    height: screenHeight,
  }));
  const personFrames = rows.flatMap((row, rowIndex) => {
    const rowInset = ((columnCount - row.length) * (columnWidth + GAP)) / 2;
    return row.map((_, columnIndex) => ({
      top: screenCount * (screenHeight + GAP) + rowIndex * (rowHeight + GAP),
      left: rowInset + columnIndex * (columnWidth + GAP),
      width: columnWidth,
      height: rowHeight,
    }));
  });
  return [...screenFrames, ...personFrames];
}

/** Returns the frames of a one-to-one call: the partner, then the self view on top of them. */
export function computeSelfViewFrames(viewport: Size): TileFrame[] {
  const width = viewport.width * SELF_VIEW_WIDTH_RATIO;
  return [
    { top: 0, left: 0, ...viewport },
    { top: spacing.md, left: viewport.width - width - spacing.md, width, height: width * 1.4 },
  ];
}

function getColumnCount({ screenCount, personCount }: TileCounts): number {
  if (screenCount > 0) return personCount <= 2 || personCount === 4 ? 2 : 3;
  if (personCount <= 3) return 1;
  return personCount <= 8 ? 2 : 3;
}

/** The size of each of `count` parts of `length` that have gaps between them. */
function divideLength(length: number, count: number): number {
  return count > 0 ? (length - GAP * (count - 1)) / count : 0;
}
