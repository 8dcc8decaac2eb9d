import { t } from 'i18next';
import * as z from 'zod/mini';

import { hasLengthBetween } from '@/lib/text';

/** The note of a report, or the reason for a sanction. */
export const noteSchema = z
  .string()
  .check(
    z.trim(),
    z.refine(hasLengthBetween(0, 500), { error: () => t('moderation.textTooLong') }),
  );
