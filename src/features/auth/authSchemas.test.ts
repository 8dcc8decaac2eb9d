import { signUpSchema, usernameSchema } from './authSchemas';

test('a username is normalized as the server normalizes it', () => {
  expect(usernameSchema.parse(' @Sam.Hikes ')).toBe('sam.hikes');
});

test.each([
  [32, true],
  [33, false],
])('a display name of %i emoji is valid: %s', (emojiCount, isValid) => {
  expect(signUpSchema.shape.displayName.safeParse('🏕'.repeat(emojiCount)).success).toBe(isValid);
});
