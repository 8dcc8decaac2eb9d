import createEmojiPattern from 'emoji-regex';

const MAX_LARGE_EMOJI_COUNT = 6;
const ONLY_EMOJI_PATTERN = new RegExp(
  `^(?:(?:${createEmojiPattern().source})\\s*){1,${MAX_LARGE_EMOJI_COUNT}}$`,
);

export function isOnlyEmoji(text: string): boolean {
  return ONLY_EMOJI_PATTERN.test(text);
}
