import { parseInviteInput } from './inviteLink';

test('a bare code has no server address', () => {
  expect(parseInviteInput(' k7Qm2xTd\n')).toEqual({ code: 'k7Qm2xTd', serverAddress: null });
});

test.each([
  ['https://chat.example.org/invite/k7Qm2xTd', 'https://chat.example.org'],
  ['https://example.org:8443/chat/invite/k7Qm2xTd/?from=mail', 'https://example.org:8443/chat'],
  ['chat.example.org/invite/k7Qm2xTd', 'chat.example.org'],
  ['Join Book Club on Veranda: https://example.org/invite/k7Qm2xTd.', 'https://example.org'],
])('%s yields its code and server address', (text, serverAddress) => {
  expect(parseInviteInput(text)).toEqual({ code: 'k7Qm2xTd', serverAddress });
});

test.each(['', 'two words', '../users/me', 'https://example.org/invite/'])(
  '"%s" is not an invite',
  (text) => {
    expect(parseInviteInput(text)).toBeNull();
  },
);
