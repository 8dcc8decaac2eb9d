import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplyPreview } from '@/api/generated';

import { stripMarkdown } from './markdown';
import { MentionLabel } from './MentionNameContext';
import { splitMentions } from './mentions';

/** A message as unformatted text, for use inside a one-line `Text`. */
export function MessageSnippet({ preview }: { preview: ReplyPreview }): ReactNode {
  const { t } = useTranslation();
  if (preview.deletedAt) return t('chat.deleted');
  if (!preview.body && preview.attachmentKind)
    return t(`attachments.kinds.${preview.attachmentKind}`);
  return splitMentions(stripMarkdown(preview.body)).map((part, index) =>
    typeof part === 'string' ? part : <MentionLabel key={index} {...part} />,
  );
}
