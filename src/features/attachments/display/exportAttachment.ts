import { t } from 'i18next';
import { toast } from 'sonner-native';

import type { Account } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { showToast } from '@/components/toast';

import { fetchAttachmentUri } from '../attachmentUris';

/** Downloads a sent attachment, saves or shares it, and reports the outcome in toasts. */
export async function exportAttachment(
  account: Account,
  scopeId: string,
  attachment: Attachment,
  method: 'save' | 'share',
): Promise<void> {
  const { deviceFiles } = account.services;
  const { id, name, mime } = attachment;
  toast.loading(t('attachments.downloading', { name }), { id, duration: Infinity });
  try {
    const file = { uri: await fetchAttachmentUri(account, scopeId, attachment), name, mime };
    if (method === 'share') {
      await deviceFiles.share(file);
    } else if (await deviceFiles.save(file)) {
      showToast('success', t('attachments.saved', { name }));
    }
  } catch {
    showToast('error', t('attachments.downloadFailed', { name }));
  } finally {
    toast.dismiss(id);
  }
}
