import type { TextRange } from '@/api/generated';
import { stripMarkdown } from '@/features/messages/markdown';

export type ExcerptSegment = { text: string; isHighlighted: boolean };

// A Unicode noncharacter, which carries the bounds of each highlight through `stripMarkdown`.
const BOUNDARY = '\uFDD0';
const MAX_LEADING_LENGTH = 50;

/** Returns `body` without formatting, starting shortly before its first highlight. */
export function buildExcerpt(body: string, highlights: TextRange[]): ExcerptSegment[] {
  const texts = stripMarkdown(insertBoundaries(body, highlights)).split(BOUNDARY);
  return texts
    .map((text, index) => ({
      text: index === 0 && texts.length > 1 ? truncateStart(text) : text,
      isHighlighted: index % 2 === 1,
    }))
    .filter(({ text }) => text !== '');
}

function insertBoundaries(body: string, highlights: TextRange[]): string {
  const characters = Array.from(body.replaceAll(BOUNDARY, ' '));
  for (const { start, end } of highlights) {
    characters[start] = BOUNDARY + characters[start];
    characters[end - 1] += BOUNDARY;
  }
  return characters.join('');
}

function truncateStart(text: string): string {
  if (text.length <= MAX_LEADING_LENGTH) return text;
  // The slice may start inside a word, a mention or a surrogate pair.
  return text.slice(-MAX_LEADING_LENGTH).replace(/^\S*\s?/, '…');
}
