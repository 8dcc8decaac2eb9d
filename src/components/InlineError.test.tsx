import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { InlineError } from './InlineError';

test('an error is announced only on iOS, which has no live regions', async () => {
  await renderAsync(<InlineError message="Wrong password" />);

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announcements).toEqual(Platform.OS === 'ios' ? [['Wrong password']] : []);
});
