import { t } from 'i18next';

import { createTextSchema } from '@/lib/createTextSchema';

/** The note of a report, or the reason for a sanction. */
export const noteSchema = createTextSchema(0, 500, () => t('moderation.textTooLong'));
