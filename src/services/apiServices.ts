import { createLiveSocket } from './liveSocket';
import { createTokenManager } from './tokenManager';
import type { Services, TokenStore } from './types';

/** The clients of the server. They are the same code on every host. */
export function createApiServices(
  apiUrl: string,
  sendRequest: Services['fetch'],
  tokenStore: TokenStore,
): Pick<Services, 'apiUrl' | 'fetch' | 'tokenManager' | 'liveSocket'> {
  const tokenManager = createTokenManager(apiUrl, sendRequest, tokenStore);
  return {
    apiUrl,
    fetch: sendRequest,
    tokenManager,
    liveSocket: createLiveSocket(apiUrl, tokenManager),
  };
}
