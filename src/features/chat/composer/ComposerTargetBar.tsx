import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/account/Account';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { updateDraft, useDraft } from '@/features/messages/drafts';
import { MentionName } from '@/features/messages/MentionNameContext';
import { MessageSnippet } from '@/features/messages/MessageSnippet';
import { createReplyPreview } from '@/features/messages/messageWindow';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';

/** Shows the message that is being edited or replied to. */
export function ComposerTargetBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const { scope, store } = useChat();
  const editedMessage = useStore(store, (state) => state.edit?.message);
  const { replyTo } = useDraft(scope.id);
  const target = editedMessage ? createReplyPreview(editedMessage) : replyTo;
  if (!target) return null;

  function clearTarget(): void {
    if (editedMessage) {
      store.setState({ edit: null });
    } else {
      updateDraft(account, scope.id, { replyTo: null });
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <Text variant="footnote" font="semibold" color="primaryText" numberOfLines={1}>
          {t(editedMessage ? 'chat.editing' : 'chat.replyingTo')}
          {!editedMessage && <MentionName kind="user" id={target.authorId} />}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          <MessageSnippet preview={target} />
        </Text>
      </View>
      <IconButton
        icon={XIcon}
        label={t(editedMessage ? 'chat.cancelEdit' : 'chat.cancelReply')}
        variant="subtle"
        onPress={clearTarget}
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radius.lg,
    borderLeftWidth: 3,
    borderColor: colors.primaryText,
    backgroundColor: colors.surfaceCard,
  },
  text: { flex: 1 },
}));
