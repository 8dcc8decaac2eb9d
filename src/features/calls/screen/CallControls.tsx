import { CameraRotateIcon } from 'phosphor-react-native/src/icons/CameraRotate';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/Services';
import { radius, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

import { CallControlButton } from '../CallControlButton';
import type { CallSession } from '../session/CallSession';
import { SourceButton } from '../SourceButton';

const BUTTON_SIZE = 50;
const NARROW_WINDOW_WIDTH = 360;

export function CallControls({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation();
  const { ScreenCapturePicker } = useServices().webRtc;
  const styles = useStyles(themedStyles);
  const size = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? sizes.touchTarget : BUTTON_SIZE;
  const isCameraOn = useStore(session.store, (state) => state.activeSources.includes('camera'));
  const isSpeakerOn = useStore(session.store, (state) => state.isSpeakerOn);
  const isRinging = useStore(session.store, (state) => state.call.state === 'ringing');
  return (
    <>
      {ScreenCapturePicker && <ScreenCapturePicker />}
      <View role="toolbar" style={styles.controls}>
        <SourceButton session={session} source="microphone" size={size} />
        <SourceButton session={session} source="camera" size={size} />
        <CallControlButton
          icon={CameraRotateIcon}
          label={t('calls.flipCamera')}
          variant="neutral"
          size={size}
          isDisabled={!isCameraOn}
          onPress={() => void session.localMedia.flipCamera().catch(showErrorToast)}
        />
        <SourceButton session={session} source="screen" size={size} />
        <CallControlButton
          icon={SpeakerHighIcon}
          label={isSpeakerOn ? t('calls.turnSpeakerOff') : t('calls.turnSpeakerOn')}
          variant={isSpeakerOn ? 'selected' : 'neutral'}
          size={size}
          onPress={() => session.setSpeakerOn(!isSpeakerOn)}
        />
        <CallControlButton
          icon={PhoneDisconnectIcon}
          label={isRinging ? t('calls.cancel') : t('calls.leave')}
          variant="danger"
          size={size}
          onPress={() => session.end('left')}
        />
      </View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.md,
    marginHorizontal: 10,
    padding: 10,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceCard,
  },
}));
