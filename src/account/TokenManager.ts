import { ApiError, getErrorCode } from '@/api/ApiError';
import type { TokenPair } from '@/api/generated';
import type { TokenSource } from '@/api/httpClient';
import type { SecureStorage } from '@/services/SecureStorage';

const REFRESH_MARGIN_MS = 2 * 60_000;

type StoredTokens = { version: 1; accessToken: string; refreshToken: string; expiresAt: number };

type TokenManagerOptions = {
  accountId: string;
  secureStorage: SecureStorage;
  requestRefresh: (refreshToken: string) => Promise<TokenPair>;
  onSessionEnded: () => void;
};

function getStorageKey(accountId: string): string {
  return `tokens.${accountId}`;
}

export async function saveTokens(
  secureStorage: SecureStorage,
  accountId: string,
  { accessToken, refreshToken, expiresInSeconds }: TokenPair,
): Promise<StoredTokens> {
  const expiresAt = Date.now() + expiresInSeconds * 1000;
  const tokens: StoredTokens = { version: 1, accessToken, refreshToken, expiresAt };
  await secureStorage.setItem(getStorageKey(accountId), JSON.stringify(tokens));
  return tokens;
}

/** Refreshes an account's tokens ahead of expiry, once for all concurrent callers. */
export class TokenManager implements TokenSource {
  private readonly options: TokenManagerOptions;
  private tokens: StoredTokens | null = null;
  private refreshInFlight: Promise<string> | null = null;
  private isErased = false;

  constructor(options: TokenManagerOptions) {
    this.options = options;
  }

  async getAccessToken(): Promise<string> {
    const tokens = await this.loadTokens();
    const isExpiring = tokens.expiresAt - Date.now() < REFRESH_MARGIN_MS;
    return isExpiring ? this.replaceAccessToken(tokens.accessToken) : tokens.accessToken;
  }

  async replaceAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await this.loadTokens();
    if (tokens.accessToken !== rejectedToken) return tokens.accessToken;
    this.refreshInFlight ??= this.refreshTokens(tokens.refreshToken).finally(() => {
      this.refreshInFlight = null;
    });
    return this.refreshInFlight;
  }

  async erase(): Promise<void> {
    this.isErased = true;
    this.tokens = null;
    await this.options.secureStorage.removeItem(getStorageKey(this.options.accountId));
  }

  private async loadTokens(): Promise<StoredTokens> {
    if (this.tokens) return this.tokens;
    const json = await this.options.secureStorage.getItem(getStorageKey(this.options.accountId));
    if (json === null || this.isErased) return this.endSession();
    const storedTokens: StoredTokens = JSON.parse(json);
    this.tokens ??= storedTokens;
    return this.tokens;
  }

  private async refreshTokens(refreshToken: string): Promise<string> {
    const { accountId, secureStorage, requestRefresh } = this.options;
    const tokenPair = await requestRefresh(refreshToken).catch((error: unknown) => {
      if (getErrorCode(error) === 'unauthorized') this.endSession();
      throw error;
    });
    if (this.isErased) return this.endSession();
    this.tokens = await saveTokens(secureStorage, accountId, tokenPair);
    return this.tokens.accessToken;
  }

  private endSession(): never {
    if (!this.isErased) this.options.onSessionEnded();
    throw new ApiError({ code: 'unauthorized', message: 'auth session has ended' });
  }
}
