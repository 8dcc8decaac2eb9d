import { clamp } from 'es-toolkit/math';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/i18n/formatters';
import type { ColorName } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/ThemeContext';

import { formatAttachmentDuration } from '../describeAttachments';
import { decodeWaveform, resampleLevels } from '../waveform';
import { WaveformBars } from '../WaveformBars';
import type { AttachmentViewProps } from './AttachmentViewProps';
import { getMenuTriggerProps } from './getMenuTriggerProps';

const BAR_COUNT = 28;
const PALETTES = {
  incoming: { background: 'surfaceRaised', accent: 'primaryText', text: 'textMuted' },
  outgoing: { background: 'primaryFill', accent: 'textOnFill', text: 'textOnFill' },
} satisfies Record<string, Record<string, ColorName>>;

export type VoiceMessageProps = AttachmentViewProps & { isOutgoing?: boolean };

type VoiceControlsProps = VoiceMessageProps & {
  isPlaying: boolean;
  isLoading?: boolean;
  /** Null until playback starts. */
  positionSeconds: number | null;
  onToggle: () => void;
  onSeek: (seconds: number) => void;
};

export function VoiceControls(props: VoiceControlsProps): ReactNode {
  const { attachment, isPlaying, positionSeconds, onLongPress } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const trackRef = useRef<View>(null);
  const palette = PALETTES[props.isOutgoing ? 'outgoing' : 'incoming'];
  const durationSeconds = (attachment.durationMs ?? 0) / 1000;

  function seekToTouch({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    trackRef.current?.measureInWindow((left, _top, width) =>
      props.onSeek(clamp((pageX - left) / width, 0, 1) * durationSeconds),
    );
  }

  return (
    <View style={[styles.bubble, { backgroundColor: colors[palette.background] }]}>
      <Touchable
        aria-label={t(isPlaying ? 'attachments.voice.pause' : 'attachments.voice.play')}
        onPress={props.onToggle}
        {...getMenuTriggerProps(onLongPress)}
        style={styles.button}
      >
        <View style={[styles.circle, { backgroundColor: colors[palette.accent] }]}>
          {props.isLoading ? (
            <Spinner color={palette.background} />
          ) : (
            <Icon
              icon={isPlaying ? PauseIcon : PlayIcon}
              color={palette.background}
              size={15}
              weight="fill"
            />
          )}
        </View>
      </Touchable>
      <View ref={trackRef} collapsable={false} style={styles.track}>
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPress={seekToTouch}
          onLongPress={onLongPress}
          style={styles.track}
        >
          <WaveformBars
            levels={resampleLevels(decodeWaveform(attachment.waveform ?? ''), BAR_COUNT)}
            color={positionSeconds === null ? palette.text : palette.accent}
            progress={positionSeconds === null ? 1 : positionSeconds / durationSeconds}
          />
        </Touchable>
      </View>
      <Text variant="caption" color={palette.text} style={styles.time}>
        {positionSeconds === null
          ? formatAttachmentDuration(attachment)
          : formatDuration(positionSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
    paddingLeft: spacing.xs,
    borderRadius: radius.xl,
    borderCurve: 'continuous',
  },
  button: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 6 },
  circle: { flex: 1, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  track: { flex: 1, alignSelf: 'stretch' },
  time: { paddingLeft: 6, paddingRight: spacing.md, fontVariant: ['tabular-nums'] },
});
