import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  SHEET_STATE,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Scrolls a tall form to its end, where its field and buttons are, when the keyboard opens. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const { animatedSheetState } = useBottomSheetInternal();

  function scrollAboveKeyboard(): void {
    if (KeyboardController.isVisible()) scrollViewRef.current?.scrollToEnd();
  }

  // The library undoes any scroll while the sheet is still growing.
  useAnimatedReaction(
    () => animatedSheetState.get() === SHEET_STATE.EXTENDED,
    (isExtended, wasExtended) => {
      if (isExtended && !wasExtended) scheduleOnRN(scrollAboveKeyboard);
    },
  );

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollAboveKeyboard}
    >
      {children}
    </BottomSheetScrollView>
  );
}
