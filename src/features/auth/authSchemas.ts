import { t } from 'i18next';
import * as v from 'valibot';

import { parseInviteInput } from '@/features/invites/inviteLink';
import { createTextSchema } from '@/lib/createTextSchema';
import { hasLengthBetween } from '@/lib/text';

export const usernameSchema = v.pipe(
  v.string(),
  v.transform((text: string) => text.trim().replace(/^@/, '').toLowerCase()),
  v.regex(/^[a-z0-9_.]{3,32}$/, () => t('auth.usernameInvalid')),
);

export const displayNameSchema = createTextSchema(1, 32, () => t('auth.displayNameInvalid'));

// The server applies the full address syntax; this only catches slips before a request.
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, () => t('auth.emailInvalid')),
);

export const newPasswordSchema = v.pipe(
  v.string(),
  v.check(hasLengthBetween(8, 256), () => t('auth.passwordInvalid')),
);

export const currentPasswordSchema = v.pipe(
  v.string(),
  v.minLength(1, () => t('auth.passwordRequired')),
);

export const mailedCodeSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^\w{4}[\s-]*\w{4}$/, () => t('auth.mailedCodeInvalid')),
);

export const signInSchema = v.object({ email: emailSchema, password: currentPasswordSchema });

const inviteCodeSchema = v.pipe(
  v.string(),
  v.transform((text: string) => parseInviteInput(text)?.code ?? text.trim()),
  v.check(hasLengthBetween(1, 64), () => t('auth.inviteCodeInvalid')),
);

/** What every new account needs. `inviteCode` is null on a server that anyone may join. */
export const newcomerSchema = v.object({
  inviteCode: v.nullable(inviteCodeSchema),
  displayName: displayNameSchema,
  username: usernameSchema,
});

export type NewcomerValues = v.InferOutput<typeof newcomerSchema>;

export const signUpSchema = v.object({
  ...newcomerSchema.entries,
  email: emailSchema,
  password: newPasswordSchema,
});
