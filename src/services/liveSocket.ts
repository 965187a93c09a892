import { io } from 'socket.io-client';

import type { LiveSocket, TokenManager } from './types';

const REFUSAL_RETRY_DELAY_MS = 2_000;

export function createLiveSocket(apiUrl: string, tokenManager: TokenManager): LiveSocket {
  let isEnabled = false;
  let presentedToken: string | undefined;

  const socket = io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    auth: sendHandshake => {
      presentedToken = tokenManager.getAccessToken();
      sendHandshake({ token: presentedToken });
    },
  });

  // Socket.IO reconnects by itself after a transport failure, but not after the server's refusal.
  socket.on('connect_error', async error => {
    if (socket.active) {
      return;
    }
    const isTokenInvalid = error.message === 'token_invalid';
    if (isTokenInvalid && (await tokenManager.refreshAccessToken(presentedToken)) === 'rejected') {
      return;
    }
    setTimeout(() => {
      if (isEnabled) {
        socket.connect();
      }
    }, REFUSAL_RETRY_DELAY_MS);
  });

  return {
    connect() {
      isEnabled = true;
      socket.connect();
    },

    disconnect() {
      isEnabled = false;
      socket.disconnect();
    },

    subscribe(eventName, listener) {
      socket.on(eventName, listener);
      return () => {
        socket.off(eventName, listener);
      };
    },
  };
}
