import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useServices } from '@/services/Services';
import { spacing } from '@/theme/metrics';

import { requestNotificationPermission, useNotificationPermission } from './systemStatus';

const ICON_TILES = {
  granted: { icon: BellRingingIcon, tone: 'success' },
  undetermined: { icon: BellIcon, tone: 'primary' },
  denied: { icon: BellSlashIcon, tone: 'warning' },
} as const;

export function PermissionStatus(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const permission = useNotificationPermission();
  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.summary}>
          <IconTile {...ICON_TILES[permission]} size={48} />
          <View style={styles.text}>
            <Text role="heading" variant="headline">
              {t(`notifications.permission.${permission}.title`)}
            </Text>
            <Text variant="footnote" color="textMuted">
              {t(`notifications.permission.${permission}.description`)}
            </Text>
          </View>
        </View>
        <Button
          label={t(`notifications.permission.${permission}.action`)}
          variant={permission === 'granted' ? 'neutral' : 'primary'}
          onPress={() =>
            permission === 'undetermined'
              ? requestNotificationPermission(services)
              : services.notifier.openSettings()
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: 14 },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
