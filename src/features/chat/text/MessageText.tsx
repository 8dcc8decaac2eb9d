import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { isOnlyEmoji } from '@/features/emoji/isOnlyEmoji';
import { parseMarkdown } from '@/features/messages/markdown';
import { textStyles } from '@/theme/typography';

import { MarkdownBlocks } from './MarkdownBlocks';

type MessageTextProps = {
  message: Message;
  /** Whether the text is on the primary colour, as in the user's own bubble. */
  isOnFill: boolean;
};

export function MessageText({ message, isOnFill }: MessageTextProps): ReactNode {
  const { t } = useTranslation();
  if (message.deletedAt) {
    return (
      <View style={styles.deleted}>
        <Icon icon={ProhibitIcon} color="textMuted" size={15} />
        <Text color="textMuted">{t('chat.deleted')}</Text>
      </View>
    );
  }
  const editedMark = message.editedAt !== null && (
    <Text variant="caption" color={isOnFill ? 'textOnFill' : 'textMuted'} style={styles.editedMark}>
      {` ${t('chat.edited')}`}
    </Text>
  );
  if (isOnlyEmoji(message.body)) {
    return (
      <View>
        <Text style={styles.largeEmoji}>{message.body}</Text>
        {editedMark}
      </View>
    );
  }
  return (
    <MarkdownBlocks nodes={parseMarkdown(message.body)} isOnFill={isOnFill} suffix={editedMark} />
  );
}

const styles = StyleSheet.create({
  deleted: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  largeEmoji: { fontSize: 40, lineHeight: 50 },
  // A nested run's line height applies to its whole line, so this matches the body's.
  editedMark: { lineHeight: textStyles.body.lineHeight },
});
