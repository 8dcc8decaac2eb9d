import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

export function WelcomeHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Logo size={84} />
      <Text role="heading" variant="display" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text color="textMuted" isCentered style={styles.tagline}>
        {t('servers.tagline')}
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
