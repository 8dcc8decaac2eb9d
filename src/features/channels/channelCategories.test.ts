import type { Channel } from '@/api/generated';
import { moveItem } from '@/lib/moveItem';

import { buildChannelRows, extractChannels, moveCategory } from './channelCategories';

function buildChannel(name: string, category: string | null): Channel {
  return {
    id: name,
    communityId: 'community',
    name,
    kind: 'text',
    category,
    topic: '',
    position: 0,
    slowModeSeconds: 0,
    isPrivate: false,
    overrides: [],
    permissions: [],
  };
}

const welcome = buildChannel('welcome', null);
const general = buildChannel('general', 'Talk');
const trips = buildChannel('trips', 'Talk');
const photos = buildChannel('photos', 'Media');
const channels = [welcome, general, trips, photos];

test('each category has one row, before its channels', () => {
  const keys = buildChannelRows(channels).map((row) => row.key);

  expect(keys).toEqual([
    'welcome',
    'category:Talk',
    'general',
    'trips',
    'category:Media',
    'photos',
  ]);
});

test('a channel dropped under another category joins it', () => {
  const rows = moveItem(buildChannelRows(channels), 2, 5);

  expect(extractChannels(rows)).toEqual([
    welcome,
    trips,
    photos,
    { ...general, category: 'Media' },
  ]);
});

test('a channel dropped above every category has none', () => {
  const rows = moveItem(buildChannelRows(channels), 5, 0);

  expect(extractChannels(rows)).toEqual([{ ...photos, category: null }, welcome, general, trips]);
});

test('a category moves with its channels, below the uncategorized ones', () => {
  expect(moveCategory(channels, 'Media', -1)).toEqual([welcome, photos, general, trips]);
});
