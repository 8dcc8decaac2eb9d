import { isOnlyEmoji } from './isOnlyEmoji';

test.each(['🙄', '👍🏽 ❤️', '👨‍👩‍👧‍👦', '🇯🇵'])('%s is only emoji', (text) => {
  expect(isOnlyEmoji(text)).toBe(true);
});

test.each(['', '42', 'ok 👍', '😀'.repeat(7)])('%j is ordinary text', (text) => {
  expect(isOnlyEmoji(text)).toBe(false);
});
