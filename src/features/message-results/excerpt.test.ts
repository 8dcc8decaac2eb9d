import type { TextRange } from '@/api/generated';

import { buildExcerpt } from './excerpt';

/** Returns the excerpt with each highlight in brackets. */
function formatExcerpt(body: string, ...highlights: TextRange[]): string {
  return buildExcerpt(body, highlights)
    .map(({ text, isHighlighted }) => (isHighlighted ? `[${text}]` : text))
    .join('');
}

test('a highlight stays on its word when formatting is removed', () => {
  expect(formatExcerpt('**north** ridge', { start: 2, end: 7 })).toBe('[north] ridge');
});

test('ranges count code points', () => {
  expect(formatExcerpt('🔥🔥 tent', { start: 3, end: 7 })).toBe('🔥🔥 [tent]');
});

test('adjacent highlights stay separate', () => {
  expect(formatExcerpt('山山水', { start: 0, end: 1 }, { start: 1, end: 2 })).toBe('[山][山]水');
});

test('a long message starts at a whole word shortly before its first highlight', () => {
  const body = `${'filler '.repeat(100)}tent`;

  expect(formatExcerpt(body, { start: 700, end: 704 })).toBe(`…${'filler '.repeat(7)}[tent]`);
});

test('a long message without highlights keeps its start', () => {
  expect(formatExcerpt(`start ${'filler '.repeat(100)}`)).toMatch(/^start/);
});

test('a boundary character in the message highlights nothing', () => {
  expect(formatExcerpt('one\uFDD0two')).toBe('one two');
});
