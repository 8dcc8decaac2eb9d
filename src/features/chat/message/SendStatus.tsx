import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/account/Account';
import { getErrorCodeMessage } from '@/api/getErrorMessage';
import { confirmDiscard } from '@/components/confirmDiscard';
import { Icon } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { confirmUnsentMessageDeletion } from '@/features/messages/confirmUnsentMessageDeletion';
import { getMessageChangeQueue } from '@/features/messages/messageChanges';
import { getOutbox } from '@/features/messages/outbox';
import { spacing } from '@/theme/metrics';

import type { ChatRow, WriteFailure } from '../list/chatRows';

type Alignment = 'flex-start' | 'flex-end';

/** Says that a message is still being sent, or why it was not. Nothing once it is sent. */
export function SendStatus({ row, alignment }: { row: ChatRow; alignment: Alignment }): ReactNode {
  const { t } = useTranslation();
  if (row.failure) return <FailureStatus failure={row.failure} alignment={alignment} />;
  if (row.sendState === 'sent') return null;
  return (
    <View style={styles.pending}>
      <Icon icon={ClockIcon} color="textMuted" size={12} />
      <Text variant="caption" color="textMuted">
        {t('chat.sending')}
      </Text>
    </View>
  );
}

type FailureStatusProps = { failure: WriteFailure; alignment: Alignment };

function FailureStatus({ failure, alignment }: FailureStatusProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { writeId, code, isEdit } = failure;
  const queue = isEdit ? getMessageChangeQueue(account) : getOutbox(account);
  const discardLabel = t(isEdit ? 'common.discard' : 'common.delete');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await (isEdit ? confirmDiscard() : confirmUnsentMessageDeletion());
    if (isConfirmed) queue.remove(writeId);
  }

  return (
    <View style={[styles.failure, { alignItems: alignment }]}>
      <View style={[styles.actions, { justifyContent: alignment }]}>
        <InlineError message={t(isEdit ? 'chat.editNotSaved' : 'chat.notSent')} />
        <TextButton
          label={t('common.retry')}
          variant="footnote"
          onPress={() => queue.retry(writeId)}
        />
        <TextButton
          label={discardLabel}
          variant="footnote"
          color="textMuted"
          onPress={confirmRemoval}
        />
      </View>
      <Text
        variant="footnote"
        color="textMuted"
        style={alignment === 'flex-end' && styles.rightAligned}
      >
        {getErrorCodeMessage(code)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pending: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 6 },
  failure: { maxWidth: '100%', gap: spacing.xxs, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  rightAligned: { textAlign: 'right' },
});
