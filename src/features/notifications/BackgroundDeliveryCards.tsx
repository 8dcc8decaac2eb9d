import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BatteryFullIcon } from 'phosphor-react-native/src/icons/BatteryFull';
import { BatteryWarningIcon } from 'phosphor-react-native/src/icons/BatteryWarning';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { SettingsRow } from '@/components/SettingsRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/services/Services';

import { notificationPreferenceStore } from './notificationPreferences';
import { systemStatusStore } from './systemStatus';

/** Android: the foreground service's switch, and the battery setting that it depends on. */
export function StayConnectedCard(): ReactNode {
  const { t } = useTranslation();
  const { backgroundExecution } = useServices();
  const { staysConnected } = useStore(notificationPreferenceStore);
  const { hasPermission, isBatteryRestricted } = useStore(systemStatusStore);
  const isOn = staysConnected && hasPermission;
  return (
    <Card title={t('notifications.whenClosed')}>
      <SwitchRow
        icon={LightningIcon}
        title={t('notifications.stayConnected')}
        description={
          hasPermission
            ? t(isOn ? 'notifications.stayConnectedOn' : 'notifications.stayConnectedOff')
            : t('notifications.stayConnectedUnavailable')
        }
        isOn={isOn}
        isDisabled={!hasPermission}
        onChange={(value) => notificationPreferenceStore.setState({ staysConnected: value })}
      />
      <SettingsRow
        leading={
          isBatteryRestricted ? (
            <IconTile icon={BatteryWarningIcon} tone="warning" />
          ) : (
            <IconTile icon={BatteryFullIcon} tone="success" />
          )
        }
        title={t('notifications.battery')}
        description={t(
          isBatteryRestricted
            ? 'notifications.batteryRestricted'
            : 'notifications.batteryUnrestricted',
        )}
        onPress={backgroundExecution.openBatterySettings}
      />
    </Card>
  );
}

/** iOS: what the user can expect without a vendor's push service. */
export function BackgroundRefreshCard(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useServices();
  return (
    <Card title={t('notifications.whenClosed')}>
      <SettingsRow
        leading={<IconTile icon={ClockCountdownIcon} tone="warning" />}
        title={t('notifications.iosTitle')}
        description={t('notifications.iosDescription')}
      />
      <SettingsRow
        icon={ArrowsClockwiseIcon}
        title={t('notifications.iosRefresh')}
        description={t('notifications.iosRefreshDescription')}
        onPress={notifier.openSettings}
      />
    </Card>
  );
}
