import { t } from 'i18next';

import { confirmAction } from './confirmAction';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
  });
}
