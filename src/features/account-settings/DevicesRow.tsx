import { router } from 'expo-router';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/SettingsRow';
import { formatNumber } from '@/i18n/formatters';

import { useDevicesQuery } from './deviceQueries';

export function DevicesRow(): ReactNode {
  const { t } = useTranslation();
  const devices = useDevicesQuery().data;
  return (
    <SettingsRow
      icon={DevicesIcon}
      title={t('accountSettings.devices.title')}
      value={devices && formatNumber(devices.length)}
      onPress={() => router.push('/settings/devices')}
    />
  );
}
