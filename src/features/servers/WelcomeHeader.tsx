import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessions } from '@/account/sessionStore';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessions().length > 0;
  return (
    <View style={styles.header}>
      <Logo size={84} />
      <Text role="heading" variant="display" style={styles.name}>
        {t(isSignedIn ? 'servers.add' : 'common.appName')}
      </Text>
      <Text color="textMuted" isCentered style={styles.tagline}>
        {t(isSignedIn ? 'servers.addDescription' : 'servers.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.lg,
  },
  name: { marginTop: 20, marginBottom: spacing.md },
  tagline: { maxWidth: 260 },
});
