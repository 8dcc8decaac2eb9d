import { t } from 'i18next';

import { confirmAction } from '@/components/confirmAction';

export function confirmUnsentMessageDeletion(): Promise<boolean> {
  return confirmAction({
    title: t('chat.discardTitle'),
    message: t('chat.discardMessage'),
    confirmLabel: t('common.delete'),
  });
}
