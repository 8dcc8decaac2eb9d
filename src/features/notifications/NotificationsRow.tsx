import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsRow';

import { useNotificationPermission } from './systemStatus';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  return (
    <SettingsRow
      icon={BellIcon}
      title={t('notifications.title')}
      value={t(permission === 'granted' ? 'notifications.on' : 'notifications.off')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
}
