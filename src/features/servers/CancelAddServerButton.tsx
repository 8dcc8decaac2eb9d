import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setIsAddingServer, useSessions } from '@/account/sessionStore';
import { IconButton } from '@/components/IconButton';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import { spacing } from '@/theme/metrics';

/** Returns from the server picker to the last active account, if there is one. */
export function CancelAddServerButton(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessions().length > 0;
  useScreenBackHandler(isSignedIn, () => setIsAddingServer(false));
  if (!isSignedIn) return null;
  return (
    <View style={styles.corner}>
      <IconButton
        icon={XIcon}
        label={t('common.cancel')}
        onPress={() => setIsAddingServer(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-start', padding: spacing.xs },
});
