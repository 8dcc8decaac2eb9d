import { createTestServices } from '@test/createTestServices';

import { ApiError } from '@/api/ApiError';

import { saveTokens, TokenManager } from './TokenManager';

async function createTokenManager(expiresInSeconds: number) {
  const { secureStorage } = createTestServices();
  await saveTokens(secureStorage, 'id', {
    accessToken: 'old',
    refreshToken: 'r1',
    expiresInSeconds,
  });
  const options = {
    accountId: 'id',
    secureStorage,
    onSessionEnded: jest.fn(),
    requestRefresh: jest
      .fn()
      .mockResolvedValue({ accessToken: 'new', refreshToken: 'r2', expiresInSeconds: 900 }),
  };
  return { tokens: new TokenManager(options), ...options };
}

test('a token that is far from expiry is used as it is', async () => {
  const { tokens } = await createTokenManager(900);

  await expect(tokens.getAccessToken()).resolves.toBe('old');
});

test('concurrent callers share one refresh ahead of expiry', async () => {
  const { tokens, requestRefresh } = await createTokenManager(30);

  const results = await Promise.all([tokens.getAccessToken(), tokens.getAccessToken()]);

  expect(results).toEqual(['new', 'new']);
  expect(requestRefresh).toHaveBeenCalledTimes(1);
});

test('a lost refresh response does not end the session', async () => {
  const { tokens, requestRefresh, onSessionEnded } = await createTokenManager(30);
  requestRefresh.mockRejectedValueOnce(new ApiError({ code: 'timeout', message: 'timeout' }));

  await expect(tokens.getAccessToken()).rejects.toMatchObject({ code: 'timeout' });

  await expect(tokens.getAccessToken()).resolves.toBe('new');
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test('a refused refresh ends the session', async () => {
  const { tokens, requestRefresh, onSessionEnded } = await createTokenManager(900);
  requestRefresh.mockRejectedValue(new ApiError({ code: 'unauthorized', message: 'revoked' }));

  await expect(tokens.replaceAccessToken('old')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});
