import { useQuery } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { useVideoPlayer, VideoView } from 'expo-video';
import { VideoCameraSlashIcon } from 'phosphor-react-native/src/icons/VideoCameraSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '@/account/Account';
import { TRANSIENT_QUERY_OPTIONS } from '@/account/queryPersistence';
import type { Attachment } from '@/api/generated';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { StateView } from '@/components/StateView';
import { Text } from '@/components/Text';
import { useMatchingCall } from '@/features/calls/callQueries';
import { QueryContent } from '@/features/connection/QueryContent';
import { colorsByScheme } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';
import { ThemeContext } from '@/theme/ThemeContext';

import { fetchAttachmentUri } from '../attachmentUris';

type VideoPlayerModalProps = { scopeId: string; attachment: Attachment; onClose: () => void };

export function VideoPlayerModal({
  scopeId,
  attachment,
  onClose,
}: VideoPlayerModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const account = useAccount();
  const uriQuery = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['scopes', scopeId, 'videoUri', attachment.id],
    queryFn: () => fetchAttachmentUri(account, scopeId, attachment),
    // A new URI would restart playback.
    staleTime: 'static',
    gcTime: 0,
  });
  const isCallRinging = useMatchingCall((call) => call.isRinging) !== undefined;

  // The call screen would open behind this modal.
  useEffect(() => {
    if (isCallRinging) onClose();
  }, [isCallRinging, onClose]);

  return (
    <Modal
      aria-label={attachment.name}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <ThemeContext value="dark">
        <StatusBar style="light" />
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
            <Text font="semibold" numberOfLines={1} isCentered style={styles.title}>
              {attachment.name}
            </Text>
          </View>
          <View style={styles.content}>
            <QueryContent query={uriQuery} skeleton={<Spinner />}>
              {(uri) => (
                <Player key={uriQuery.dataUpdatedAt} uri={uri} onRetry={uriQuery.refetch} />
              )}
            </QueryContent>
          </View>
        </View>
      </ThemeContext>
    </Modal>
  );
}

function Player({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    player.play();
  }, [player]);
  if (status === 'error') {
    return (
      <StateView
        icon={VideoCameraSlashIcon}
        tone="danger"
        title={t('attachments.playbackFailedTitle')}
        description={t('attachments.playbackFailed')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </StateView>
    );
  }
  return <VideoView player={player} style={styles.video} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorsByScheme.dark.surfaceSunken },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
  content: { flex: 1, justifyContent: 'center' },
  video: { width: '100%', height: '100%' },
});
