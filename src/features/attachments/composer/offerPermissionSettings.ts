import { t } from 'i18next';
import { Linking } from 'react-native';

import { confirmAction } from '@/components/confirmAction';

/** Explains a denied permission, and opens the app's page in Settings if the user agrees. */
export async function offerPermissionSettings(permission: 'camera' | 'microphone'): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t(`attachments.denied.${permission}.title`),
    message: t(`attachments.denied.${permission}.message`),
    confirmLabel: t('attachments.openSettings'),
    variant: 'primary',
  });
  if (isConfirmed) await Linking.openSettings();
}
