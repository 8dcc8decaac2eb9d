import { t } from 'i18next';
import * as z from 'zod/mini';

import { hasLengthBetween } from '@/lib/text';

export const usernameSchema = z.string().check(
  z.overwrite((text: string) => text.trim().replace(/^@/, '').toLowerCase()),
  z.regex(/^[a-z0-9_.]{3,32}$/, { error: () => t('auth.usernameInvalid') }),
);

const displayNameSchema = z
  .string()
  .check(
    z.trim(),
    z.refine(hasLengthBetween(1, 32), { error: () => t('auth.displayNameInvalid') }),
  );

// The server applies the full address syntax; this only catches slips before a request.
const emailSchema = z
  .string()
  .check(z.trim(), z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => t('auth.emailInvalid') }));

const newPasswordSchema = z
  .string()
  .check(z.refine(hasLengthBetween(8, 256), { error: () => t('auth.passwordInvalid') }));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().check(z.minLength(1, { error: () => t('auth.passwordRequired') })),
});

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  username: usernameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
