import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from '../CallAudio';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_HEADSETS = ['BLUETOOTH', 'WIRED_HEADSET'];
const BUNDLED_SOUND = '_BUNDLE_';
const RING_SECONDS = 45;
// The library does not repeat a pattern. Android alternates pauses and vibrations; iOS takes pauses.
const VIBRATION_PATTERN = [
  0,
  ...Array.from({ length: RING_SECONDS / 3 }).flatMap(() =>
    Platform.OS === 'android' ? [1000, 2000] : [2600],
  ),
];

/** Sent on Android only. `availableAudioDeviceList` is a JSON array. */
type AudioDeviceEvent = { availableAudioDeviceList: string; selectedAudioDevice: string };

let androidHeadset: string | undefined;

export const nativeCallAudio: CallAudio = {
  playRingtone() {
    InCallManager.startRingtone(BUNDLED_SOUND, VIBRATION_PATTERN, 'default', RING_SECONDS);
    return () => InCallManager.stopRingtone();
  },

  playRingback() {
    InCallManager.startRingback(BUNDLED_SOUND);
    return () => InCallManager.stopRingback();
  },

  async startRouting({ prefersSpeaker, onSpeakerChange, signal }) {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
      // After a refusal the call works without Bluetooth headsets.
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    if (signal.aborted) return;
    const subscription = DeviceEventEmitter.addListener(
      'onAudioDeviceChanged',
      (event: AudioDeviceEvent) => {
        androidHeadset = ANDROID_HEADSETS.find((name) =>
          event.availableAudioDeviceList.includes(name),
        );
        onSpeakerChange(event.selectedAudioDevice === 'SPEAKER_PHONE');
      },
    );
    InCallManager.start({ media: prefersSpeaker ? 'video' : 'audio' });
    signal.addEventListener('abort', () => {
      subscription.remove();
      InCallManager.stop();
    });
  },

  setSpeakerOn(isSpeakerOn) {
    if (!isSpeakerOn && androidHeadset) {
      // Forcing the speaker off would select the earpiece.
      void InCallManager.chooseAudioRoute(androidHeadset);
    } else {
      InCallManager.setForceSpeakerphoneOn(isSpeakerOn);
    }
  },
};
