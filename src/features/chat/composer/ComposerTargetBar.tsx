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
import {
  findReplyPreview,
  type ReplyTarget,
  useQuotableMessages,
} from '@/features/messages/replyTargets';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { useChat } from '../ChatContext';
import { hasUnsavedText, type MessageEdit } from './messageEdit';

/** Shows the message that is being edited or replied to. */
export function ComposerTargetBar(): ReactNode {
  const { scope, store } = useChat();
  const edit = useStore(store, (state) => state.edit);
  const { replyTo } = useDraft(scope.id);
  if (edit) return <EditBar edit={edit} />;
  return replyTo && <ReplyBar target={replyTo} />;
}

function EditBar({ edit }: { edit: MessageEdit }): ReactNode {
  const { t } = useTranslation();
  const { store } = useChat();
  useDiscardConfirmation(hasUnsavedText(edit));
  return (
    <TargetBar
      messageId={edit.message.id}
      title={t('chat.editing')}
      cancelLabel={t('chat.cancelEdit')}
      onCancel={() => store.setState({ edit: null })}
    />
  );
}

function ReplyBar({ target }: { target: ReplyTarget }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { scope } = useChat();
  return (
    <TargetBar
      messageId={target.id}
      title={
        <>
          {t('chat.replyingTo')}
          <MentionName kind="user" id={target.authorId} />
        </>
      }
      cancelLabel={t('chat.cancelReply')}
      onCancel={() => updateDraft(account, scope.id, { replyTo: null })}
    />
  );
}

type TargetBarProps = {
  messageId: string;
  title: ReactNode;
  cancelLabel: string;
  onCancel: () => void;
};

function TargetBar({ messageId, title, cancelLabel, onCancel }: TargetBarProps): ReactNode {
  const styles = useStyles(themedStyles);
  const preview = findReplyPreview(useQuotableMessages(useChat().scope.id), messageId);
  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <Text variant="footnote" font="semibold" color="primaryText" numberOfLines={1}>
          {title}
        </Text>
        {preview && (
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            <MessageSnippet preview={preview} />
          </Text>
        )}
      </View>
      <IconButton icon={XIcon} label={cancelLabel} variant="subtle" onPress={onCancel} />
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
