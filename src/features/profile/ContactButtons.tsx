import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useMutation } from '@tanstack/react-query';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { CallKind } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { startCall } from '@/features/calls/activeCall';
import { CALL_KIND_ICONS, CALL_KINDS } from '@/features/calls/CallButtons';
import { getOrCreateDmId, useOpenDmMutation } from '@/features/conversations/useOpenDmMutation';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

export function ContactButtons({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const sheets = useBottomSheetModal();
  const openDmMutation = useOpenDmMutation();
  const callMutation = useMutation({
    mutationFn: async (kind: CallKind) => {
      const conversationId = await getOrCreateDmId(account, userId);
      sheets.dismissAll();
      await startCall(account, conversationId, kind);
    },
  });

  return (
    <View style={styles.row}>
      <Button
        label={t('profile.message')}
        icon={ChatTeardropIcon}
        isLoading={openDmMutation.isPending}
        onPress={() => openDmMutation.mutate(userId, { onSuccess: () => sheets.dismissAll() })}
        style={styles.messageButton}
      />
      {CALL_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={t(`calls.start.${kind}`)}
          disabled={callMutation.isPending}
          onPress={() => callMutation.mutate(kind)}
          style={styles.callButton}
        >
          <Icon icon={CALL_KIND_ICONS[kind]} color="primaryText" size={22} />
        </Touchable>
      ))}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  messageButton: { flex: 1 },
  callButton: {
    width: sizes.control + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.primaryTint,
  },
}));
