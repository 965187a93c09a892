import type { RefreshOutcome, Services, TokenManager, Tokens, TokenStore } from './types';

export const REQUEST_TIMEOUT_MS = 15_000;

export function createTokenManager(
  apiUrl: string,
  sendRequest: Services['fetch'],
  tokenStore: TokenStore,
): TokenManager {
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<RefreshOutcome> | null = null;

  async function saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    tokens = { accessToken, refreshToken };
    await tokenStore.writeTokens(tokens);
  }

  async function exchangeTokens(exchangedTokens: Tokens): Promise<RefreshOutcome> {
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await sendRequest(
        new Request(`${apiUrl}/auth/refresh`, {
          method: 'POST',
          headers: { Authorization: `Bearer ${exchangedTokens.refreshToken}` },
          signal: abortController.signal,
        }),
      );
      const successorTokens = response.ok ? ((await response.json()) as Tokens) : null;
      // The user signed out meanwhile, so the response belongs to an ended sign-in.
      if (tokens !== exchangedTokens) {
        return 'unavailable';
      }
      if (successorTokens === null) {
        return response.status === 401 ? 'rejected' : 'unavailable';
      }
      // If the keychain write fails, the tokens in memory are still valid.
      await saveTokens(successorTokens).catch(() => undefined);
      return 'refreshed';
    } catch {
      return 'unavailable';
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    saveTokens,
    getAccessToken: () => tokens?.accessToken,

    async loadTokens() {
      tokens = await tokenStore.readTokens();
      return tokens !== null;
    },

    async clearTokens() {
      tokens = null;
      await tokenStore.clearTokens();
    },

    async refreshAccessToken(rejectedToken) {
      if (tokens === null) {
        return 'rejected';
      }
      if (tokens.accessToken !== rejectedToken) {
        return 'refreshed';
      }
      pendingRefresh ??= exchangeTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    },
  };
}
