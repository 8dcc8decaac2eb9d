import { t } from 'i18next';
import { Linking } from 'react-native';

import { confirmAction } from '@/components/confirmAction';
import { showToast } from '@/components/toast';

/** Opens `url`. A masked link shows other text than its address, so the user confirms that first. */
export async function openLink(url: string, { isMasked }: { isMasked: boolean }): Promise<void> {
  const isConfirmed =
    !isMasked ||
    (await confirmAction({
      title: t('chat.openLinkTitle'),
      message: url,
      confirmLabel: t('chat.openLink'),
      variant: 'primary',
    }));
  if (isConfirmed) {
    await Linking.openURL(url).catch(() => showToast('error', t('chat.openLinkFailed')));
  }
}
