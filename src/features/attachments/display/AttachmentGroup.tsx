import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Attachment } from '@/api/generated';
import type { MenuAction } from '@/components/LongPressMenu';
import { radius, spacing } from '@/theme/metrics';

import type { AttachmentViewProps } from './AttachmentViewProps';
import { FileCard } from './FileCard';
import { getRowTileSize, getSingleTileSize, splitIntoRows, TILE_GAP } from './mediaLayout';
import { MediaTile } from './MediaTile';
import { useAttachmentMenu } from './useAttachmentMenu';
import { VoiceMessage } from './VoiceMessage';

// Fits beside an avatar in every message layout, and is known before the first layout pass.
const WINDOW_WIDTH_FRACTION = 0.7;
const MAX_WIDTH = 340;

type AttachmentGroupProps = {
  scopeId: string;
  attachments: Attachment[];
  messageActions: MenuAction[];
  /** Aligns and colours the group like the user's own bubble. */
  isOutgoing: boolean;
  footer: ReactNode;
};

/** The attachments of one message: a grid of images and videos, and then the others. */
export function AttachmentGroup(props: AttachmentGroupProps): ReactNode {
  const { scopeId, attachments, isOutgoing } = props;
  const menu = useAttachmentMenu(scopeId, props.messageActions);
  const width = Math.min(
    MAX_WIDTH,
    Math.round(useWindowDimensions().width * WINDOW_WIDTH_FRACTION),
  );
  const [media, others] = partition(
    attachments,
    ({ kind }) => kind === 'image' || kind === 'video',
  );

  function getViewProps(attachment: Attachment): AttachmentViewProps {
    return { scopeId, attachment, onLongPress: () => menu.open(attachment) };
  }

  return (
    <View style={[styles.group, isOutgoing && styles.outgoing, { width }]}>
      {media.length > 0 && (
        <View style={styles.grid}>
          {splitIntoRows(media).map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((attachment) => (
                <MediaTile
                  key={attachment.id}
                  {...getViewProps(attachment)}
                  gallery={media}
                  size={
                    media.length === 1
                      ? getSingleTileSize(attachment, width)
                      : getRowTileSize(row.length, width)
                  }
                />
              ))}
            </View>
          ))}
        </View>
      )}
      {others.map((attachment) =>
        attachment.kind === 'voice' ? (
          <VoiceMessage key={attachment.id} {...getViewProps(attachment)} isOutgoing={isOutgoing} />
        ) : (
          <FileCard key={attachment.id} {...getViewProps(attachment)} />
        ),
      )}
      {props.footer}
      {menu.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'flex-start', gap: spacing.xs },
  outgoing: { alignItems: 'flex-end' },
  grid: { overflow: 'hidden', gap: TILE_GAP, borderRadius: radius.lg, borderCurve: 'continuous' },
  row: { flexDirection: 'row', gap: TILE_GAP },
});
