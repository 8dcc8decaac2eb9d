import { orderBy, partition } from 'es-toolkit/array';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignedInDevice } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirmAction } from '@/components/confirmAction';
import { DestructiveRow } from '@/components/DestructiveRow';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { formatDate, formatTimeAgo } from '@/i18n/formatters';

import {
  useDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from './deviceQueries';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDevicesQuery();
  return (
    <Screen>
      <ScreenHeader title={t('accountSettings.devices.title')} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<SettingsSkeleton rowCounts={[1, 3]} />}>
        {(devices) => <DeviceList devices={devices} />}
      </QueryContent>
    </Screen>
  );
}

function DeviceList({ devices }: { devices: SignedInDevice[] }): ReactNode {
  const { t } = useTranslation();
  const [currentDevices, otherDevices] = partition(
    orderBy(devices, ['lastUsedAt'], ['desc']),
    (device) => device.isCurrent,
  );
  const hasOthers = otherDevices.length > 0;
  return (
    <ScreenScrollView>
      <Card title={t('accountSettings.devices.current')}>
        {currentDevices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </Card>
      {hasOthers && (
        <Card title={t('accountSettings.devices.others')}>
          {otherDevices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
          <SignOutOthersRow />
        </Card>
      )}
      <Text variant="footnote" color="textMuted" isCentered>
        {t(hasOthers ? 'accountSettings.devices.advice' : 'accountSettings.devices.noOthers')}
      </Text>
    </ScreenScrollView>
  );
}

function DeviceRow({ device }: { device: SignedInDevice }): ReactNode {
  const { t } = useTranslation();
  const signOutMutation = useSignOutDeviceMutation();
  const name = device.name || t('accountSettings.devices.unnamed');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('accountSettings.devices.signOutTitle', { name }),
      message: t('accountSettings.devices.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) signOutMutation.mutate(device.id);
  }

  return (
    <SettingsRow
      icon={DeviceMobileIcon}
      title={name}
      description={
        device.isCurrent
          ? t('accountSettings.devices.signedInOn', { date: formatDate(device.createdAt) })
          : t('accountSettings.devices.lastActive', { time: formatTimeAgo(device.lastUsedAt) })
      }
      trailing={
        !device.isCurrent && (
          <Button
            label={t('settings.signOut')}
            accessibilityLabel={t('accountSettings.devices.signOutLabel', { name })}
            variant="neutral"
            isCompact
            isLoading={signOutMutation.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

function SignOutOthersRow(): ReactNode {
  const { t } = useTranslation();
  const signOutMutation = useSignOutOtherDevicesMutation();

  return (
    <DestructiveRow
      icon={SignOutIcon}
      title={t('accountSettings.devices.signOutOthers')}
      confirmation={{
        title: t('accountSettings.devices.signOutOthersTitle'),
        message: t('accountSettings.devices.signOutOthersMessage'),
        confirmLabel: t('settings.signOut'),
      }}
      isPending={signOutMutation.isPending}
      onConfirm={() => signOutMutation.mutate()}
    />
  );
}
