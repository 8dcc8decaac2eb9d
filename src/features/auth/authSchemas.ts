import { t } from 'i18next';
import * as z from 'zod/mini';

import { parseInviteInput } from '@/features/invites/inviteLink';
import { hasLengthBetween } from '@/lib/text';

export const usernameSchema = z.string().check(
  z.overwrite((text: string) => text.trim().replace(/^@/, '').toLowerCase()),
  z.regex(/^[a-z0-9_.]{3,32}$/, { error: () => t('auth.usernameInvalid') }),
);

export const displayNameSchema = z
  .string()
  .check(
    z.trim(),
    z.refine(hasLengthBetween(1, 32), { error: () => t('auth.displayNameInvalid') }),
  );

// The server applies the full address syntax; this only catches slips before a request.
export const emailSchema = z
  .string()
  .check(z.trim(), z.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => t('auth.emailInvalid') }));

export const newPasswordSchema = z
  .string()
  .check(z.refine(hasLengthBetween(8, 256), { error: () => t('auth.passwordInvalid') }));

export const currentPasswordSchema = z
  .string()
  .check(z.minLength(1, { error: () => t('auth.passwordRequired') }));

export const mailedCodeSchema = z
  .string()
  .check(z.trim(), z.regex(/^\w{4}[\s-]*\w{4}$/, { error: () => t('auth.mailedCodeInvalid') }));

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

const inviteCodeSchema = z.string().check(
  z.overwrite((text: string) => parseInviteInput(text)?.code ?? text.trim()),
  z.refine(hasLengthBetween(1, 64), { error: () => t('auth.inviteCodeInvalid') }),
);

/** What every new account needs. `inviteCode` is null on a server that anyone may join. */
export const newcomerSchema = z.object({
  inviteCode: z.nullable(inviteCodeSchema),
  displayName: displayNameSchema,
  username: usernameSchema,
});

export type NewcomerValues = z.infer<typeof newcomerSchema>;

export const signUpSchema = z.extend(newcomerSchema, {
  email: emailSchema,
  password: newPasswordSchema,
});
