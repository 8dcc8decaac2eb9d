import { noop } from 'es-toolkit/function';
import { attempt } from 'es-toolkit/util';
import {
  RecordingPresets,
  type RecordingOptions,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import { showToast } from '@/components/toast';

import { configureAudioSession, isInCall, stopVoiceMessage } from '../audioSession';
import type { PickedFile } from '../localAttachments';
import { convertDecibelsToLevel, encodeWaveform } from '../waveform';
import { offerPermissionSettings } from './offerPermissionSettings';

const METERING_INTERVAL_MS = 100;
// At this bit rate, the longest recording is 14 MB.
const MAX_DURATION_MS = 30 * 60_000;
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type RecordingProgress = { durationMs: number; levels: number[] };

/** Asks for the microphone. If it cannot be used, tells the user why and returns false. */
export async function requestMicrophone(): Promise<boolean> {
  if (isInCall()) {
    showToast('warning', t('attachments.voice.unavailableInCall'));
    return false;
  }
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) await offerPermissionSettings('microphone');
  return granted;
}

/** Records from mount until `finish` or unmount, pausing while another screen is in front. */
export function useVoiceRecording(
  onError: () => void,
): RecordingProgress & { finish: () => Promise<PickedFile> } {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const isFocused = useIsFocused();
  const [isPrepared, setIsPrepared] = useState(false);
  const [progress, setProgress] = useState<RecordingProgress>({ durationMs: 0, levels: [] });
  const handleError = useEffectEvent(onError);
  const shouldRecord = isPrepared && isFocused && progress.durationMs < MAX_DURATION_MS;

  useEffect(() => {
    stopVoiceMessage();
    const preparation = configureAudioSession('recording')
      .then(() => recorder.prepareToRecordAsync())
      .then(() => setIsPrepared(true))
      .catch(() => handleError());
    return () => {
      void preparation
        .then(() => recorder.stop())
        // `stop` throws if the recorder has already been stopped or released.
        .catch(noop)
        .then(() => configureAudioSession('playback'));
    };
  }, [recorder]);

  useEffect(() => {
    if (!shouldRecord) {
      if (recorder.isRecording) recorder.pause();
      return;
    }
    const [error] = attempt(() => recorder.record());
    if (error) return handleError();
    const timer = setInterval(() => {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      if (!isRecording) return;
      const level = convertDecibelsToLevel(metering);
      setProgress(({ levels }) => ({ durationMs: durationMillis, levels: [...levels, level] }));
    }, METERING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder, shouldRecord]);

  async function finish(): Promise<PickedFile> {
    await recorder.stop();
    if (!recorder.uri) throw new Error('recorder produced no file');
    return {
      uri: recorder.uri,
      kind: 'voice',
      name: 'voice-message.m4a',
      mime: 'audio/mp4',
      durationMs: progress.durationMs,
      waveform: encodeWaveform(progress.levels),
    };
  }

  return { ...progress, finish };
}
