import type { ChannelOverride } from '@/api/generated';

import { setOverrideState } from './channelOverrides';

const override: ChannelOverride = { roleId: 'role', allow: ['connect'], deny: ['speak', 'video'] };

test('allowing a denied permission moves it to the other list', () => {
  expect(setOverrideState(override, 'speak', 'allow')).toMatchObject({
    allow: ['connect', 'speak'],
    deny: ['video'],
  });
});

test('an inherited permission is in neither list', () => {
  expect(setOverrideState(override, 'connect', 'inherit')).toMatchObject({
    allow: [],
    deny: ['speak', 'video'],
  });
});
