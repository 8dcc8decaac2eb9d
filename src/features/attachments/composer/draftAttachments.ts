import { t } from 'i18next';

import type { Account } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { showToast } from '@/components/toast';
import { getDraft, updateDraft } from '@/features/messages/drafts';

import { formatFileSize } from '../formatFileSize';
import { createLocalAttachment, type PickedFile, removeLocalAttachment } from '../localAttachments';
import { type PickerKind, pickFiles } from './pickFiles';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 25 * 2 ** 20;

/** Adds the files that the user picks to the scope's draft, and explains any that are left out. */
export async function pickDraftAttachments(
  account: Account,
  scopeId: string,
  pickerKind: PickerKind,
): Promise<void> {
  const freeCount = MAX_ATTACHMENT_COUNT - getDraft(account, scopeId).attachments.length;
  if (freeCount === 0) return showTooManyToast();
  try {
    for (const file of await pickFiles(account.services, pickerKind, freeCount)) {
      await addDraftAttachment(account, scopeId, file);
    }
  } catch {
    showToast('error', t('attachments.unreadable'));
  }
}

export function removeDraftAttachment(
  account: Account,
  scopeId: string,
  attachment: Attachment,
): void {
  const attachments = getDraft(account, scopeId).attachments.filter(
    ({ id }) => id !== attachment.id,
  );
  updateDraft(account, scopeId, { attachments });
  void removeLocalAttachment(account, attachment);
}

async function addDraftAttachment(
  account: Account,
  scopeId: string,
  file: PickedFile,
): Promise<void> {
  if (getDraft(account, scopeId).attachments.length >= MAX_ATTACHMENT_COUNT) {
    showTooManyToast();
  } else if ((await account.services.deviceFiles.getSize(file.uri)) > MAX_ATTACHMENT_BYTES) {
    const limit = formatFileSize(MAX_ATTACHMENT_BYTES);
    showToast('error', t('attachments.tooLarge', { name: file.name, limit }));
  } else {
    const attachment = await createLocalAttachment(account, file);
    const attachments = [...getDraft(account, scopeId).attachments, attachment];
    updateDraft(account, scopeId, { attachments });
  }
}

function showTooManyToast(): void {
  showToast('warning', t('attachments.tooMany', { maxCount: MAX_ATTACHMENT_COUNT }));
}
