import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsRow } from '@/components/SettingsRow';
import { Text } from '@/components/Text';
import { useServerInfoQuery } from '@/features/servers/useServerInfoQuery';
import { APP_VERSION } from '@/lib/appVersion';
import { spacing } from '@/theme/metrics';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { server } = useAccount();
  const serverVersion = useServerInfoQuery().data?.version ?? server.version;
  return (
    <Screen>
      <ScreenHeader title={t('settings.about')} />
      <ScreenScrollView>
        <View style={styles.header}>
          <Logo size={72} />
          <Text variant="title">{t('common.appName')}</Text>
          <Text color="textMuted" isCentered>
            {t('settings.aboutDescription')}
          </Text>
        </View>
        <Card>
          <SettingsRow title={t('settings.appVersion')} value={APP_VERSION} />
          <SettingsRow title={t('settings.serverVersion')} value={serverVersion} />
          <SettingsRow title={t('settings.license')} value={t('settings.licenseName')} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
