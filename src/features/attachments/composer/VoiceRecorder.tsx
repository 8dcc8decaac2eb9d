import { useKeepAwake } from 'expo-keep-awake';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/account/Account';
import type { Attachment } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { formatDuration } from '@/i18n/formatters';
import { playHaptic } from '@/lib/haptics';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { createLocalAttachment } from '../localAttachments';
import { WaveformBars } from '../WaveformBars';
import { requestMicrophone, useVoiceRecording } from './useVoiceRecording';

const SILENT_LEVELS = Array<number>(30).fill(0);

export function RecordButton({ onStart }: { onStart: () => void }): ReactNode {
  const { t } = useTranslation();

  async function startRecording(): Promise<void> {
    if (!(await requestMicrophone())) return;
    playHaptic();
    onStart();
  }

  return (
    <IconButton
      icon={MicrophoneIcon}
      label={t('attachments.voice.record')}
      variant="subtle"
      circleSize={sizes.touchTarget}
      onPress={startRecording}
    />
  );
}

type VoiceRecorderProps = { onSend: (attachment: Attachment) => void; onClose: () => void };

/** Replaces the composer's controls, and records for as long as it is mounted. */
export function VoiceRecorder({ onSend, onClose }: VoiceRecorderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const [isFinishing, setIsFinishing] = useState(false);

  function handleError(): void {
    showToast('error', t('attachments.voice.recordingFailed'));
    onClose();
  }

  const { durationMs, levels, finish } = useVoiceRecording(handleError);
  useDiscardConfirmation(true);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function sendRecording(): void {
    setIsFinishing(true);
    finish()
      .then((file) => createLocalAttachment(account, file))
      .then(onSend)
      .then(onClose, handleError);
  }

  return (
    <View style={styles.recorder}>
      <IconButton
        icon={TrashIcon}
        label={t('attachments.voice.discard')}
        variant="dangerSoft"
        circleSize={sizes.touchTarget}
        isDisabled={isFinishing}
        onPress={onClose}
      />
      <View role="timer" aria-label={t('attachments.voice.recording')} style={styles.meter}>
        <View style={styles.indicator} />
        <Text font="semibold" style={styles.duration}>
          {formatDuration(durationMs / 1000)}
        </Text>
        <WaveformBars
          levels={[...SILENT_LEVELS, ...levels].slice(-SILENT_LEVELS.length)}
          color="primaryText"
          progress={1}
        />
      </View>
      <IconButton
        icon={ArrowUpIcon}
        label={t('attachments.voice.send')}
        variant="primary"
        circleSize={sizes.touchTarget}
        isDisabled={isFinishing || durationMs === 0}
        onPress={sendRecording}
      />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  recorder: { flexDirection: 'row', gap: spacing.sm },
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceCard,
  },
  indicator: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.dangerText },
  duration: { fontVariant: ['tabular-nums'] },
}));
