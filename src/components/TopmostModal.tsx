import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

type TopmostModalProps = {
  label: string;
  isVisible: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
};

/** A transparent modal that also appears over other modals and over system pickers. */
export function TopmostModal(props: TopmostModalProps): ReactNode {
  const { label, isVisible, onRequestClose, children } = props;
  const isMotionReduced = useReducedMotion();
  // iOS ignores a `Modal` while its view controller is already presenting another one.
  if (Platform.OS === 'ios') return isVisible && <WindowOverlay {...props} />;
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      onRequestClose={onRequestClose}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}

function WindowOverlay({ label, onRequestClose, children }: TopmostModalProps): ReactNode {
  // The keyboard has its own window, which would cover the overlay.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <FullWindowOverlay>
      <Animated.View
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        entering={FadeIn.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
