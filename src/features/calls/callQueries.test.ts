import { buildCall } from '@test/callFactories';

import { mergeCall } from './callQueries';

test('a late event does not revive an ended call', () => {
  const endedCall = buildCall({ state: 'missed', revision: 2 });

  expect(mergeCall([endedCall], buildCall({ state: 'ringing', revision: 1 }))).toEqual([endedCall]);
});

test("a new call replaces its scope's previous call", () => {
  const newCall = buildCall({ id: 'call-2', revision: 0 });

  expect(mergeCall([buildCall({ id: 'call-1', revision: 9 })], newCall)).toEqual([newCall]);
});
