/** Jest has Node's complete web classes; a phone has React Native's partial ones. */
import { api } from '../src/store/api/cacheTags';
import { completeRequests, restoreStore } from './storeSteps';
import { createSignedInPhone } from './testPhone';

beforeAll(() => {
  const { AbortController, AbortSignal } = jest.requireActual(
    'abort-controller/dist/abort-controller',
  );
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const { URL, URLSearchParams } = jest.requireActual('react-native/Libraries/Blob/URL');
  Object.assign(globalThis, { AbortController, AbortSignal, URL, URLSearchParams });
  Object.assign(globalThis, { Headers, Request, Response });
});

async function sendQuery(query, handleRequest) {
  const phone = await createSignedInPhone();
  phone.services.fetch = handleRequest;
  const store = await restoreStore(phone);
  return completeRequests(store.dispatch(query), 20_000);
}

async function echoRequest(request) {
  return new Response(JSON.stringify({ url: request.url, body: await request.text() }));
}

test.each([
  [{ cursor: 'a+b=' }, 'cursor=a%2Bb%3D'],
  [{ cursor: undefined, limit: 1 }, 'limit=1'],
])('the parameters %p are encoded as %s', async (parameters, expectedQuery) => {
  const query = api.endpoints.listLedgerEntries.initiate(parameters);

  const { data } = await sendQuery(query, echoRequest);

  expect(data.url).toBe(`https://api.playlode.example/ledger?${expectedQuery}`);
});

test('a body is sent as JSON', async () => {
  const mutation = api.endpoints.pinGoal.initiate({ goalRequest: { itemId: 'item-1' } });

  const { data } = await sendQuery(mutation, echoRequest);

  expect(data.body).toBe('{"itemId":"item-1"}');
});

test('a request without a response times out as a network failure', async () => {
  const waitForAbort = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const { error } = await sendQuery(api.endpoints.getHome.initiate(), waitForAbort);

  expect(error.code).toBe('network_failure');
});
