import { emojisByCategory } from 'rn-emoji-keyboard';

export type Emoji = { emoji: string; name: string };

export const EMOJI_CATEGORIES = [
  { key: 'smileys_emotion', symbol: '😀' },
  { key: 'people_body', symbol: '👋' },
  { key: 'animals_nature', symbol: '🌿' },
  { key: 'food_drink', symbol: '🍕' },
  { key: 'travel_places', symbol: '🏕️' },
  { key: 'activities', symbol: '⚽' },
  { key: 'objects', symbol: '💡' },
  { key: 'symbols', symbol: '✅' },
  { key: 'flags', symbol: '🏁' },
] as const;

export function listEmoji(categoryKey: string): Emoji[] {
  return emojisByCategory.find(({ title }) => title === categoryKey)?.data ?? [];
}

export function searchEmoji(searchText: string): Emoji[] {
  const query = searchText.trim().toLowerCase();
  return emojisByCategory
    .flatMap(({ data }) => data)
    .filter(
      ({ emoji, name, keywords = [] }) =>
        emoji === query ||
        name.toLowerCase().includes(query) ||
        keywords.some((keyword) => keyword.startsWith(query)),
    );
}
