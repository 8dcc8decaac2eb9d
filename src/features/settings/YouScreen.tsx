import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { UserGearIcon } from 'phosphor-react-native/src/icons/UserGear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { SettingsRow } from '@/components/SettingsRow';
import { DevicesRow } from '@/features/account-settings/DevicesRow';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { NotificationsRow } from '@/features/notifications/NotificationsRow';
import { ServerAdminCard } from '@/features/reports/ServerAdminCard';
import { ServerSwitcher } from '@/features/servers/ServerSwitcher';

import { CurrentUserHeader } from './CurrentUserHeader';
import { useThemePreference } from './preferenceStore';
import { SignOutRow } from './SignOutRow';

export function YouScreen(): ReactNode {
  const { t } = useTranslation();
  const theme = useThemePreference();
  return (
    <Screen>
      <ConnectionBanner />
      <ScreenScrollView isAboveTabBar>
        <CurrentUserHeader />
        <ServerSwitcher />
        <Card>
          <SettingsRow
            icon={UserGearIcon}
            title={t('accountSettings.title')}
            onPress={() => router.push('/settings/account')}
          />
          <SettingsRow
            icon={LockSimpleIcon}
            title={t('privacy.title')}
            onPress={() => router.push('/settings/privacy')}
          />
          <NotificationsRow />
          <DevicesRow />
        </Card>
        <Card>
          <SettingsRow
            icon={MoonIcon}
            title={t('settings.appearance')}
            value={t(`settings.themes.${theme}`)}
            onPress={() => router.push('/settings/appearance')}
          />
          <SettingsRow
            icon={InfoIcon}
            title={t('settings.about')}
            onPress={() => router.push('/settings/about')}
          />
        </Card>
        <ServerAdminCard />
        <Card>
          <SignOutRow />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
