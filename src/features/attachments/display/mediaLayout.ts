import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import type { Attachment } from '@/api/generated';

export type Size = { width: number; height: number };

export const TILE_GAP = 3;
const MAX_SINGLE_HEIGHT = 320;
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2.5;

type Dimensions = Pick<Attachment, 'width' | 'height'>;

/** Keeps the proportions of a lone image, except that an extreme one is cropped. */
export function getSingleTileSize({ width, height }: Dimensions, maxWidth: number): Size {
  const aspectRatio = clamp(
    width && height ? width / height : 1,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  const tileHeight = Math.min(MAX_SINGLE_HEIGHT, maxWidth / aspectRatio);
  return { width: Math.round(tileHeight * aspectRatio), height: Math.round(tileHeight) };
}

/** Splits `items` into rows of two, or of three above four items. The first row may be shorter. */
export function splitIntoRows<Item>(items: Item[]): Item[][] {
  const columnCount = items.length > 4 ? 3 : 2;
  const firstRowLength = items.length % columnCount || columnCount;
  return [items.slice(0, firstRowLength), ...chunk(items.slice(firstRowLength), columnCount)];
}

/** Tiles that share a row are square; a tile alone in its row is 16:9. */
export function getRowTileSize(columnCount: number, rowWidth: number): Size {
  const width = (rowWidth - TILE_GAP * (columnCount - 1)) / columnCount;
  return { width, height: Math.round(columnCount === 1 ? (width * 9) / 16 : width) };
}
