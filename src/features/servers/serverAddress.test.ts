import { parseServerAddress } from './serverAddress';

test.each([
  ['chat.example.org', 'https://chat.example.org'],
  ['  HTTPS://Chat.Example.ORG/ ', 'https://chat.example.org'],
  ['chat.example.org:8443', 'https://chat.example.org:8443'],
  ['chat.example.org:443', 'https://chat.example.org'],
  ['example.org:8443/Family/chat/', 'https://example.org:8443/Family/chat'],
  ['https://chat.example.org/?from=mail#top', 'https://chat.example.org'],
])('%j becomes %s', (address, expectedBaseUrl) => {
  expect(parseServerAddress(address)).toBe(expectedBaseUrl);
});

test.each(['http://chat.example.org', 'HTTP://localhost:8000', 'ftp://chat.example.org'])(
  '%s requires HTTPS',
  (address) => {
    expect(() => parseServerAddress(address)).toThrow('httpsRequired');
  },
);

test.each(['', 'not an address', 'https://', 'trusted.example@other.example'])(
  '%j is not an address',
  (address) => {
    expect(() => parseServerAddress(address)).toThrow('invalidAddress');
  },
);
