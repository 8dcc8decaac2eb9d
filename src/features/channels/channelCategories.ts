import { compact, uniq } from 'es-toolkit/array';

import type { Channel } from '@/api/generated';
import { moveItem } from '@/lib/moveItem';

export type ChannelListRow =
  | { type: 'category'; key: string; name: string }
  | { type: 'channel'; key: string; channel: Channel };

/** Puts a row for each category before its channels, which the server lists together. */
export function buildChannelRows(channels: Channel[]): ChannelListRow[] {
  return channels.flatMap((channel, index): ChannelListRow[] => {
    const { category } = channel;
    const row: ChannelListRow = { type: 'channel', key: channel.id, channel };
    if (category === null || category === channels[index - 1]?.category) return [row];
    return [{ type: 'category', key: `category:${category}`, name: category }, row];
  });
}

/** The inverse of `buildChannelRows`: each channel takes the nearest category above it. */
export function extractChannels(rows: ChannelListRow[]): Channel[] {
  const channels: Channel[] = [];
  let category: string | null = null;
  for (const row of rows) {
    if (row.type === 'category') {
      category = row.name;
    } else {
      channels.push({ ...row.channel, category });
    }
  }
  return channels;
}

export function listCategories(channels: Channel[]): string[] {
  return uniq(compact(channels.map((channel) => channel.category)));
}

/** Categories are displayed in upper case, so one that differs only in case is the same. */
export function findCategory(categories: string[], name: string): string | undefined {
  return categories.find((category) => category.toLowerCase() === name.toLowerCase());
}

/** Moves the channels of `category` past `offset` other categories. */
export function moveCategory(channels: Channel[], category: string, offset: number): Channel[] {
  const categories = listCategories(channels);
  const index = categories.indexOf(category);
  return [null, ...moveItem(categories, index, index + offset)].flatMap((name) =>
    channels.filter((channel) => channel.category === name),
  );
}
