import { type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { SheetSettledContext } from '@/hooks/useSheetAutoFocus';
import { SheetUnsavedTextContext } from '@/hooks/useSheetDiscardConfirmation';
import { spacing } from '@/theme/metrics';

import { confirmDiscard } from './confirmDiscard';
import {
  Backdrop,
  Background,
  CORNER_RADII,
  FloatingHandle,
  Handle,
  VoiceOverContainer,
} from './sheetParts';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

// The library's spring on iOS. Its default on Android is a timing curve.
const SPRING_CONFIG = { damping: 500, stiffness: 1000, mass: 3, overshootClamping: true };

export type SheetControlProps = { isOpen: boolean; onClose: () => void };

type SheetFrameProps = SheetControlProps & {
  /** Without it, the sheet is as tall as its content. */
  height?: `${number}%`;
  /** Draws the handle over the content, which then starts at the sheet's top edge. */
  hasFloatingHandle?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet whose child is one of the library's scrollables. The child is mounted while the
 * sheet is open, in a portal: it sees the account's context but not the screen's.
 */
export function SheetFrame(props: SheetFrameProps): ReactNode {
  // Many screens hold sheets that are never opened.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) setHasOpened(true);
  return hasOpened ? <SheetModal {...props} /> : null;
}

function SheetModal({
  isOpen,
  onClose,
  height,
  hasFloatingHandle,
  children,
}: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [isSettled, setIsSettled] = useState(false);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);

  async function confirmClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  function renderConfirmingBackdrop(props: BottomSheetBackdropProps): ReactNode {
    return <Backdrop {...props} onPress={confirmClose} />;
  }

  useBackButton(isOpen, hasUnsavedText ? confirmClose : onClose);
  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    setIsSettled(false);
    // Only a dismissal by gesture is news to the owner.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={(snapIndex) => setIsSettled(snapIndex >= 0)}
      onDismiss={handleDismiss}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      enablePanDownToClose={!hasUnsavedText}
      stackBehavior="push"
      animationConfigs={SPRING_CONFIG}
      topInset={insets.top + spacing.sm}
      // By default a screen reader treats the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Platform.OS === 'ios' ? VoiceOverContainer : undefined}
      backdropComponent={hasUnsavedText ? renderConfirmingBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={hasFloatingHandle ? FloatingHandle : Handle}
      style={styles.sheet}
    >
      <SheetSettledContext value={isOpen && isSettled}>
        <SheetUnsavedTextContext value={setHasUnsavedText}>{children}</SheetUnsavedTextContext>
      </SheetSettledContext>
    </BottomSheetModal>
  );
}

type SheetProps = SheetControlProps & { title: string; children: ReactNode };

/** A titled bottom sheet that fits its content and stays above the keyboard. */
export function Sheet({ title, children, ...controlProps }: SheetProps): ReactNode {
  return (
    <SheetFrame {...controlProps}>
      <SheetScrollView>
        <View role="dialog" aria-label={title} aria-modal style={styles.content}>
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          {children}
        </View>
        <SheetBottomSpacer />
      </SheetScrollView>
    </SheetFrame>
  );
}

/** The text directly under a sheet's title. */
export function SheetDescription({ children }: { children: string }): ReactNode {
  return (
    <Text color="textMuted" isCentered style={styles.description}>
      {children}
    </Text>
  );
}

/** Keeps the end of a sheet's content above the keyboard or the home indicator. */
export function SheetBottomSpacer(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View style={{ height: Math.max(keyboardHeight, insets.bottom) }} />;
}

const styles = StyleSheet.create({
  sheet: { overflow: 'hidden', ...CORNER_RADII },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  description: { maxWidth: 320, alignSelf: 'center', marginTop: -spacing.md },
});
