import { ArrowsInSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsInSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CallParticipant } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useScreenBackHandler } from '@/hooks/useScreenBackHandler';
import { sizes, spacing } from '@/theme/metrics';

import type { CallSession } from '../session/CallSession';
import { SourceButton } from '../SourceButton';
import { CallVideo } from './CallVideo';
import { ZoomableView } from './ZoomableView';

type ExpandedScreenProps = {
  session: CallSession;
  participant: CallParticipant;
  onClose: () => void;
};

/** A shared screen at full size. */
export function ExpandedScreen({ session, participant, onClose }: ExpandedScreenProps): ReactNode {
  const { t } = useTranslation();
  useScreenBackHandler(true, onClose);
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {t('calls.screenOf', { name: participant.name })}
        </Text>
        <SourceButton session={session} source="microphone" size={38} />
        <IconButton
          icon={ArrowsInSimpleIcon}
          label={t('calls.closeFullScreen')}
          variant="neutral"
          circleSize={38}
          onPress={onClose}
        />
      </View>
      <ConnectionBanner />
      <ZoomableView>
        <CallVideo session={session} participant={participant} source="screen" />
      </ZoomableView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
