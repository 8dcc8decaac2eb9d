import { openSettings } from 'expo-linking';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { showErrorToast } from '@/components/toast';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import type { CallSession } from '../session/CallSession';
import { findOwnParticipant } from '../session/sessionState';

/** Says why the user cannot be heard or seen. */
export function CallNotice({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation();
  const participant = useStore(session.store, findOwnParticipant);
  const deniedSources = useStore(session.store, (state) => state.deniedSources);
  const [deniedDevice, secondDevice] = deniedSources.filter((source) => source !== 'screen');

  if (participant?.isMutedByModerator) {
    return <Notice message={t('calls.mutedByModeratorNotice')} />;
  }
  if (participant && !participant.allowedSources.includes('microphone')) {
    return <Notice message={t('calls.forbidden.microphone')} />;
  }
  if (!deniedDevice) return null;
  return (
    <Notice message={t(`calls.denied.${secondDevice ? 'both' : deniedDevice}`)}>
      <TextButton
        label={t('calls.openSettings')}
        variant="footnote"
        onPress={() => void openSettings().catch(showErrorToast)}
      />
    </Notice>
  );
}

function Notice({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  const styles = useStyles(themedStyles);
  useVoiceOverAnnouncement(message);
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon icon={WarningCircleIcon} color="warningText" weight="fill" />
      <Text variant="footnote" font="medium" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: 10,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1 },
}));
