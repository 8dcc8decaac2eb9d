import * as v from 'valibot';

import { signUpSchema, usernameSchema } from './authSchemas';

test('a username is normalized as the server normalizes it', () => {
  expect(v.parse(usernameSchema, ' @Sam.Hikes ')).toBe('sam.hikes');
});

test.each([
  [32, true],
  [33, false],
])('a display name of %i emoji is valid: %s', (emojiCount, isValid) => {
  expect(v.is(signUpSchema.entries.displayName, '🏕'.repeat(emojiCount))).toBe(isValid);
});

test.each([
  ['Join us: https://chat.example.org/invite/aB3dEf7h', 'aB3dEf7h'],
  [' K7QM-2XPD-9RTA ', 'K7QM-2XPD-9RTA'],
])('the invite field reads "%s" as %s', (text, expectedCode) => {
  expect(v.parse(signUpSchema.entries.inviteCode, text)).toBe(expectedCode);
});
