import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/services/Services';

import { BackgroundRefreshCard, StayConnectedCard } from './BackgroundDeliveryCards';
import { NotificationCard } from './NotificationCard';
import { notificationPreferenceStore } from './notificationPreferences';
import { PermissionStatus } from './PermissionStatus';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { canStayConnected } = useServices().backgroundExecution;
  const { hidesText } = useStore(notificationPreferenceStore);
  const senderName = t('notifications.previewSender');
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScreenScrollView>
        <PermissionStatus />
        {canStayConnected ? <StayConnectedCard /> : <BackgroundRefreshCard />}
        <Card title={t('notifications.privacy')}>
          <SwitchRow
            icon={EyeSlashIcon}
            title={t('notifications.hideText')}
            description={t('notifications.hideTextDescription')}
            isOn={hidesText}
            onChange={(value) => notificationPreferenceStore.setState({ hidesText: value })}
          />
          <View aria-hidden style={styles.preview}>
            <NotificationCard
              sender={{ id: senderName, name: senderName, imageUrl: null }}
              title={senderName}
              subtitle={t('notifications.preview')}
              body={t(hidesText ? 'notifications.newMessage' : 'notifications.previewText')}
            />
          </View>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { padding: 14 },
});
