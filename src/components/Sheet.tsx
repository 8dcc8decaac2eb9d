import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { SheetSettledContext } from '@/hooks/useSheetAutoFocus';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/themedStyles';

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
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const [isSettled, setIsSettled] = useState(false);

  useBackButton(isOpen, onClose);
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
      stackBehavior="push"
      animationConfigs={SPRING_CONFIG}
      topInset={insets.top + spacing.sm}
      // By default a screen reader treats the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Platform.OS === 'ios' ? VoiceOverContainer : undefined}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={hasFloatingHandle ? FloatingHandle : Handle}
      style={styles.sheet}
    >
      <SheetSettledContext value={isOpen && isSettled}>{children}</SheetSettledContext>
    </BottomSheetModal>
  );
}

type SheetProps = SheetControlProps & { title: string; children: ReactNode };

/** A titled bottom sheet that fits its content and stays above the keyboard. */
export function Sheet({ title, children, ...controlProps }: SheetProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <SheetFrame {...controlProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View role="dialog" aria-label={title} aria-modal style={styles.content}>
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          {children}
        </View>
        <SheetBottomSpacer />
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

/** Keeps the end of a sheet's content above the keyboard or the home indicator. */
export function SheetBottomSpacer(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return <View style={{ height: Math.max(keyboardHeight, insets.bottom) }} />;
}

/** iOS hides only the siblings of a modal view, so `aria-modal` inside the sheet is not enough. */
function VoiceOverContainer({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View accessibilityViewIsModal style={useStyles(themedStyles).container}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      style={[props.style, styles.backdrop]}
    />
  );
}

function Background(): ReactNode {
  return <View style={useStyles(themedStyles).background} />;
}

function Handle(): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function FloatingHandle(): ReactNode {
  const styles = useStyles(themedStyles);
  return <View style={[styles.handleIndicator, styles.floatingIndicator]} />;
}

const themedStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  sheet: { overflow: 'hidden', borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  backdrop: { backgroundColor: colors.scrim },
  background: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceBase },
  handle: { alignItems: 'center', padding: spacing.sm },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radius.full,
    opacity: 0.6,
    backgroundColor: colors.textMuted,
  },
  floatingIndicator: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    backgroundColor: colors.textOnFill,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
}));
