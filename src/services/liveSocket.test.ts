import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { createMemoryKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createTokenStore } from '../../dev/standIns/tokenStore';
import { createLiveSocket } from './liveSocket';
import { createTokenManager } from './tokenManager';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const API_URL = 'https://api.playlode.example';

/** Connects with `access-1`. `refreshStatus` is the status with which the API answers a refresh. */
async function connectSocket(refreshStatus = 200) {
  const sendRequest = jest.fn(async () =>
    Response.json(
      { accessToken: 'access-2', refreshToken: 'refresh-2' },
      { status: refreshStatus },
    ),
  );
  const tokenManager = createTokenManager(
    API_URL,
    sendRequest,
    createTokenStore(createMemoryKeyValueStore()),
  );
  await tokenManager.saveTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' });

  const presentedTokens = [];
  const socket = new EventEmitter();
  io.mockImplementation((_url, { auth }) =>
    Object.assign(socket, {
      connect: () => auth(({ token }) => presentedTokens.push(token)),
      disconnect: jest.fn(),
    }),
  );
  const liveSocket = createLiveSocket(API_URL, tokenManager);
  liveSocket.connect();

  function failConnection(message, { isReconnecting = false } = {}) {
    socket.active = isReconnecting;
    socket.emit('connect_error', new Error(message));
  }
  return { liveSocket, presentedTokens, failConnection };
}

test('after a refused token, the socket reconnects with a refreshed one', async () => {
  const { presentedTokens, failConnection } = await connectSocket();

  failConnection('token_invalid');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(presentedTokens).toEqual(['access-1', 'access-2']);
});

test('a rejected refresh ends the reconnection', async () => {
  const { presentedTokens, failConnection } = await connectSocket(401);

  failConnection('token_invalid');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(presentedTokens).toEqual(['access-1']);
});

test('a refresh that got a 5xx does not end the reconnection', async () => {
  const { presentedTokens, failConnection } = await connectSocket(503);

  failConnection('token_invalid');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(presentedTokens).toEqual(['access-1', 'access-1']);
});

test('a refusal during an outage is retried with the same token', async () => {
  const { presentedTokens, failConnection } = await connectSocket();

  failConnection('service_unavailable');
  await jest.advanceTimersByTimeAsync(5_000);

  expect(presentedTokens).toEqual(['access-1', 'access-1']);
});

test('a transport failure is left to Socket.IO', async () => {
  const { presentedTokens, failConnection } = await connectSocket();

  failConnection('websocket error', { isReconnecting: true });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(presentedTokens).toEqual(['access-1']);
});

test('disconnecting cancels a pending reconnection', async () => {
  const { liveSocket, presentedTokens, failConnection } = await connectSocket();

  failConnection('token_invalid');
  liveSocket.disconnect();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(presentedTokens).toEqual(['access-1']);
});
