import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useDraft } from '@/features/messages/drafts';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { getFileIcon } from '../display/getFileIcon';
import { Thumbnail, useThumbnailSource } from '../display/Thumbnail';
import { formatFileSize } from '../formatFileSize';
import { removeDraftAttachment } from './draftAttachments';

const PREVIEW_SIZE = 80;

/** Previews the files that will be sent with the scope's draft. */
export function DraftAttachmentStrip({ scopeId }: { scopeId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const { attachments } = useDraft(scopeId);
  if (attachments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {attachments.map((attachment) => (
        <View key={attachment.id} style={styles.preview}>
          {attachment.kind === 'image' ? (
            <ImagePreview attachment={attachment} />
          ) : (
            <FilePreview attachment={attachment} />
          )}
          <View style={styles.removeButton}>
            <IconButton
              icon={XIcon}
              label={t('attachments.remove', { name: attachment.name })}
              variant="neutral"
              circleSize={24}
              onPress={() => removeDraftAttachment(account, scopeId, attachment)}
            />
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

function ImagePreview({ attachment }: { attachment: Attachment }): ReactNode {
  const source = useThumbnailSource(attachment);
  const size = { width: PREVIEW_SIZE, height: PREVIEW_SIZE };
  return <Thumbnail attachment={attachment} source={source} size={size} />;
}

function FilePreview({ attachment }: { attachment: Attachment }): ReactNode {
  return (
    <View style={useStyles(themedStyles).file}>
      <Icon icon={getFileIcon(attachment.mime)} color="primaryText" size={26} />
      <View>
        <Text variant="footnote" font="semibold" numberOfLines={1} ellipsizeMode="middle">
          {attachment.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatFileSize(attachment.size)}
        </Text>
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  strip: { alignItems: 'flex-end', gap: spacing.sm, paddingBottom: spacing.xxs },
  preview: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceCard,
  },
  file: { width: 136, minHeight: PREVIEW_SIZE, justifyContent: 'space-between', padding: 10 },
  removeButton: { position: 'absolute', top: -6, right: -6 },
}));
