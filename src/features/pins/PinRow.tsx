import { PushPinSlashIcon } from 'phosphor-react-native/src/icons/PushPinSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Message } from '@/api/generated';
import { confirmAction } from '@/components/confirmAction';
import { IconButton } from '@/components/IconButton';
import { MessageResultRow } from '@/features/message-results/MessageResultRow';
import { enqueueMessageChange } from '@/features/messages/messageChanges';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

export function PinRow({ message, canUnpin }: { message: Message; canUnpin: boolean }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const styles = useStyles(themedStyles);

  async function confirmUnpin(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('pins.unpinTitle'),
      message: t('pins.unpinMessage'),
      confirmLabel: t('pins.unpin'),
    });
    if (isConfirmed) enqueueMessageChange(account, message.id, { type: 'pin', isPinned: false });
  }

  return (
    <View style={styles.card}>
      <View style={styles.message}>
        <MessageResultRow message={message} showsScope={false} />
      </View>
      {canUnpin && (
        <View style={styles.unpin}>
          <IconButton
            icon={PushPinSlashIcon}
            label={t('pins.unpin')}
            color="textMuted"
            onPress={confirmUnpin}
          />
        </View>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  message: { flex: 1 },
  unpin: { marginTop: spacing.xxs, marginLeft: -spacing.md },
}));
