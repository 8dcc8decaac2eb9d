import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useSheetDiscardConfirmation } from '@/hooks/useSheetDiscardConfirmation';

import { answerConfirmation } from './confirmAction';
import { Sheet } from './Sheet';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function Form({ hasUnsavedText }: { hasUnsavedText: boolean }) {
  useSheetDiscardConfirmation(hasUnsavedText);
  return null;
}

async function renderSheet({ hasUnsavedText = false } = {}) {
  const onClose = jest.fn();
  await renderAsync(
    <Sheet title="Report" isOpen onClose={onClose}>
      <Form hasUnsavedText={hasUnsavedText} />
    </Sheet>,
  );
  return onClose;
}

function pressBackButton() {
  const listener = addBackListener.mock.lastCall?.[1];
  return act(async () => listener?.({ type: 'hardwareBackPress', timeStamp: 0 }));
}

beforeEach(() => jest.clearAllMocks());

test('the back button closes a sheet without unsaved text', async () => {
  const onClose = await renderSheet();

  await pressBackButton();

  expect(onClose).toHaveBeenCalled();
});

test.each([
  ['closes once the discard is confirmed', true],
  ['stays open when the discard is cancelled', false],
])('a sheet with unsaved text %s', async (_name, isConfirmed) => {
  const onClose = await renderSheet({ hasUnsavedText: true });

  await pressBackButton();
  await act(async () => answerConfirmation(isConfirmed));

  expect(onClose).toHaveBeenCalledTimes(isConfirmed ? 1 : 0);
});

test.each([
  ['scrolls to its end while the keyboard is open', true],
  ['does not scroll while the keyboard is closed', false],
])('content that grows %s', async (_name, isKeyboardVisible) => {
  await renderSheet();
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);

  await fireEventAsync(screen.getByText('Report'), 'contentSizeChange', 390, 1000);

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(isKeyboardVisible ? 1 : 0);
});
