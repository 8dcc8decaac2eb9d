import { Galeria } from '@nandorojo/galeria';
import { compact } from 'es-toolkit/array';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { Attachment } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { colorsByScheme } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';

import { useImageUris } from '../attachmentUris';
import { isInCall } from '../audioSession';
import { formatAttachmentDuration } from '../describeAttachments';
import type { AttachmentViewProps } from './AttachmentViewProps';
import { getMenuActionProps, getMenuTriggerProps } from './getMenuTriggerProps';
import type { Size } from './mediaLayout';
import { Thumbnail, useThumbnailSource } from './Thumbnail';
import { VideoPlayerModal } from './VideoPlayerModal';

type MediaTileProps = AttachmentViewProps & {
  size: Size;
  /** The attachments whose images the viewer pages through. */
  gallery: Attachment[];
};

/** An image or video that opens full screen when pressed. */
export function MediaTile(props: MediaTileProps): ReactNode {
  return props.attachment.kind === 'video' ? <VideoTile {...props} /> : <ImageTile {...props} />;
}

function ImageTile({ scopeId, attachment, size, gallery, onLongPress }: MediaTileProps): ReactNode {
  const { t } = useTranslation();
  const images = gallery.filter(({ kind }) => kind === 'image');
  const uris = useImageUris(scopeId, images);
  const uri = uris[images.findIndex(({ id }) => id === attachment.id)];
  const viewerUris = compact(uris);
  const source = useThumbnailSource(attachment);
  const thumbnail = (
    <Thumbnail
      attachment={attachment}
      source={source}
      size={size}
      {...getMenuActionProps(onLongPress)}
    />
  );

  return (
    // Galeria listens for taps on the image view itself, so screen readers must reach that view.
    <Touchable
      role="none"
      accessible={false}
      onPress={() => !uri && showToast('error', t('attachments.viewerUnavailable'))}
      onLongPress={onLongPress}
    >
      {uri ? (
        // On Android, Galeria reads `urls` only at layout, so a renewed URI needs a new view.
        <Galeria key={Platform.OS === 'android' ? uri : undefined} urls={viewerUris}>
          <Galeria.Image index={viewerUris.indexOf(uri)} onLongPress={onLongPress} style={size}>
            {thumbnail}
          </Galeria.Image>
        </Galeria>
      ) : (
        thumbnail
      )}
    </Touchable>
  );
}

function VideoTile({ scopeId, attachment, size, onLongPress }: MediaTileProps): ReactNode {
  const { t } = useTranslation();
  const source = useThumbnailSource(attachment);
  const player = useDisclosure();

  function openPlayer(): void {
    // On iOS, expo-video makes the audio session playback-only, which stops a call's microphone.
    if (Platform.OS === 'ios' && isInCall()) {
      showToast('warning', t('attachments.videoUnavailableInCall'));
    } else {
      player.open();
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('attachments.playVideo', { name: attachment.name })}
        onPress={openPlayer}
        {...getMenuTriggerProps(onLongPress)}
        style={styles.video}
      >
        <Thumbnail attachment={attachment} source={source} size={size} />
        <View style={[styles.overlay, styles.playIcon]}>
          <Icon icon={PlayIcon} color="textOnFill" weight="fill" />
        </View>
        {attachment.durationMs !== null && (
          <View style={[styles.overlay, styles.duration]}>
            <Text variant="caption" color="textOnFill">
              {formatAttachmentDuration(attachment)}
            </Text>
          </View>
        )}
      </Touchable>
      {player.isOpen && (
        <VideoPlayerModal scopeId={scopeId} attachment={attachment} onClose={player.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { alignItems: 'center', justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    borderRadius: radius.full,
    backgroundColor: colorsByScheme.dark.scrim,
  },
  playIcon: { padding: spacing.md },
  duration: { left: 6, bottom: 6, paddingHorizontal: 6, paddingVertical: spacing.xxs },
});
