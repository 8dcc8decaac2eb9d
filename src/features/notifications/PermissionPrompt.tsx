import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useServices } from '@/services/Services';
import { spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { notificationPreferenceStore } from './notificationPreferences';
import { requestNotificationPermission, useNotificationPermission } from './systemStatus';

/** A bar above a chat that offers notifications until the user has answered once. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const services = useServices();
  const permission = useNotificationPermission();
  const { hasDismissedPrompt } = useStore(notificationPreferenceStore);
  if (permission !== 'undetermined' || hasDismissedPrompt) return null;
  return (
    <View style={styles.bar}>
      <Icon icon={BellRingingIcon} color="primaryText" />
      <Text variant="footnote" font="medium" style={styles.message}>
        {t('notifications.prompt')}
      </Text>
      <Button
        isCompact
        label={t('notifications.turnOn')}
        accessibilityLabel={t('notifications.permission.undetermined.action')}
        onPress={() => void requestNotificationPermission(services)}
      />
      <IconButton
        icon={XIcon}
        color="textMuted"
        label={t('notifications.notNow')}
        onPress={() => notificationPreferenceStore.setState({ hasDismissedPrompt: true })}
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    backgroundColor: colors.primaryTint,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm },
}));
