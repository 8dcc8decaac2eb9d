import { t } from 'i18next';

import type { Attachment } from '@/api/generated';
import { formatDuration } from '@/i18n/formatters';

/** The list preview of a message without text: "sent 3 photos" or "Voice message · 0:24". */
export function describeAttachments(attachments: Attachment[]): string {
  const [first] = attachments;
  const count = attachments.length;
  if (first?.kind === 'voice') {
    return t('attachments.voice.preview', { duration: formatAttachmentDuration(first) });
  }
  const kind = first && attachments.every((item) => item.kind === first.kind) ? first.kind : 'file';
  return t(`attachments.sent.${kind}`, { count });
}

export function formatAttachmentDuration({ durationMs }: Attachment): string {
  return formatDuration(Math.max(1, Math.round((durationMs ?? 0) / 1000)));
}
