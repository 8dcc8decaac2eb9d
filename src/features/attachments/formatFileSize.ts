import { round } from 'es-toolkit/math';
import { t } from 'i18next';

import { formatNumber } from '@/i18n/formatters';

const KILOBYTE = 2 ** 10;
const MEGABYTE = 2 ** 20;

/** "512 B", "48 KB" or "1.8 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < KILOBYTE) return t('attachments.sizes.bytes', { value: formatNumber(byteCount) });
  if (byteCount < MEGABYTE) {
    return t('attachments.sizes.kilobytes', { value: formatNumber(round(byteCount / KILOBYTE)) });
  }
  return t('attachments.sizes.megabytes', { value: formatNumber(round(byteCount / MEGABYTE, 1)) });
}
