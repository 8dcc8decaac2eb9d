import { router } from 'expo-router';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CurrentUser } from '@/api/generated';
import { Card } from '@/components/Card';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSkeleton } from '@/components/Skeleton';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryContent } from '@/features/connection/QueryContent';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { UserAvatar } from '@/features/users/UserAvatar';
import { useCurrentUserQuery } from '@/features/users/userQueries';
import { sizes } from '@/theme/metrics';

import { DevicesRow } from './DevicesRow';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCurrentUserQuery();
  return (
    <Screen>
      <ScreenHeader title={t('accountSettings.title')} />
      <ConnectionBanner />
      <QueryContent query={query} skeleton={<SettingsSkeleton rowCounts={[1, 3, 1]} />}>
        {(user) => (
          <ScreenScrollView>
            <Card>
              <SettingsRow
                leading={<UserAvatar user={user} size={sizes.listAvatar} />}
                title={user.displayName}
                description={t('accountSettings.editProfile')}
                onPress={() => router.push('/settings/profile')}
              />
            </Card>
            <SignInCard user={user} />
            <Card title={t('accountSettings.dataSection')}>
              <SettingsRow
                icon={DownloadSimpleIcon}
                title={t('accountSettings.dataExport.title')}
                onPress={() => router.push('/settings/data-export')}
              />
            </Card>
            <Card>
              <SignOutRow />
              <SettingsRow
                icon={TrashIcon}
                title={t('accountSettings.deletion.action')}
                isDestructive
                onPress={() => router.push('/settings/delete-account')}
              />
            </Card>
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

function SignInCard({ user }: { user: CurrentUser }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('accountSettings.signInSection')}>
      {user.email !== null && (
        <SettingsRow
          icon={EnvelopeSimpleIcon}
          title={t('auth.email')}
          description={user.email}
          onPress={user.hasPassword ? () => router.push('/settings/email') : undefined}
        />
      )}
      {user.hasPassword ? (
        <SettingsRow
          icon={KeyIcon}
          title={t('auth.password')}
          onPress={() => router.push('/settings/password')}
        />
      ) : (
        <SettingsRow
          icon={IdentificationBadgeIcon}
          title={t('accountSettings.hostedLogin')}
          description={t('accountSettings.hostedLoginDescription')}
        />
      )}
      <DevicesRow />
    </Card>
  );
}
