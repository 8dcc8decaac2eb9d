import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Attachment } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { describeAttachments } from '@/features/attachments/describeAttachments';
import { getFileIcon } from '@/features/attachments/display/getFileIcon';
import { Thumbnail, useThumbnailSource } from '@/features/attachments/display/Thumbnail';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

const THUMBNAIL_SIZE = { width: 64, height: 64 };

/** Small previews of a message's attachments, for use inside a pressable row. */
export function AttachmentSummary({ attachments }: { attachments: Attachment[] }): ReactNode {
  const styles = useStyles(themedStyles);
  if (attachments.length === 0) return null;
  return (
    <View style={styles.summary}>
      {attachments.map((attachment) =>
        attachment.thumbnailUrl ? (
          <MediaPreview key={attachment.id} attachment={attachment} />
        ) : (
          <FilePreview key={attachment.id} attachment={attachment} />
        ),
      )}
    </View>
  );
}

function MediaPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const styles = useStyles(themedStyles);
  const source = useThumbnailSource(attachment);
  return (
    <View style={styles.media}>
      <Thumbnail attachment={attachment} source={source} size={THUMBNAIL_SIZE} />
    </View>
  );
}

function FilePreview({ attachment }: { attachment: Attachment }): ReactNode {
  const styles = useStyles(themedStyles);
  const isVoice = attachment.kind === 'voice';
  return (
    <View style={styles.file}>
      <Icon icon={isVoice ? MicrophoneIcon : getFileIcon(attachment.mime)} color="primaryText" />
      <Text variant="footnote" font="medium" numberOfLines={1} style={styles.fileName}>
        {isVoice ? describeAttachments([attachment]) : attachment.name}
      </Text>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  media: { overflow: 'hidden', borderRadius: radius.md, borderCurve: 'continuous' },
  file: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceCard,
  },
  fileName: { flexShrink: 1 },
}));
