import { t } from 'i18next';

import { confirmAction } from '@/components/confirmAction';

export function confirmMessageDeletion(): Promise<boolean> {
  return confirmAction({
    title: t('chat.deleteTitle'),
    message: t('chat.deleteMessage'),
    confirmLabel: t('common.delete'),
  });
}
