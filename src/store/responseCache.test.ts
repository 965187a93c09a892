import { completeRequests, restoreStore } from '../../test/storeSteps';
import { createSignedInPhone, readStoredText } from '../../test/testPhone';
import { api } from './api/cacheTags';
import { MAX_REFETCHED_PAGE_COUNT } from './api/pagination';
import { MAX_RESPONSE_COUNT } from './responseCache';

// Injects the ledgerPages endpoint.
import './api/ledgerPages';

const { getHome, getTicket, ledgerPages } = api.endpoints;

let phone;
let store;

async function sendQuery(query) {
  await completeRequests(store.dispatch(query));
}

async function loadLedgerPages(pageCount: number) {
  phone.api.handlers['GET /ledger'] = ({ query }) => ({
    items: [],
    nextCursor: String(Number(query.get('cursor')) + 1),
  });
  for (let index = 0; index < pageCount; index += 1) {
    await sendQuery(ledgerPages.initiate({}, { direction: 'forward' }));
  }
}

beforeEach(async () => {
  phone = await createSignedInPhone();
  store = await restoreStore(phone);
});

test('a response is written to disk', async () => {
  await sendQuery(getHome.initiate());

  expect(readStoredText(phone)).toContain(phone.api.home.user.email);
});

test('only the first page of a list is restored', async () => {
  await loadLedgerPages(3);

  store = await restoreStore(phone);

  expect(ledgerPages.select({})(store.getState()).data.pages).toHaveLength(1);
});

test('the refetch of a long list requests a bounded number of pages', async () => {
  await loadLedgerPages(20);
  phone.api.clearRequests();

  await sendQuery(api.util.invalidateTags(['ledger']));

  expect(phone.api.requests).toHaveLength(MAX_REFETCHED_PAGE_COUNT);
});

test('a launch removes the oldest response beyond the limit', async () => {
  phone.api.handlers['GET /tickets/:id'] = ({ id }) => ({ id });
  for (let index = 0; index <= MAX_RESPONSE_COUNT; index += 1) {
    await sendQuery(getTicket.initiate({ id: `ticket-${index}` }));
  }

  store = await restoreStore(phone);

  const keys = phone.services.keyValueStore.getAllKeys().filter(key => key.includes('getTicket'));
  expect(keys).toHaveLength(MAX_RESPONSE_COUNT);
  expect(keys).not.toContainEqual(expect.stringContaining('ticket-0'));
});

test('an updated app does not restore the responses of the earlier version', async () => {
  await sendQuery(getHome.initiate());
  phone.services.device.getAppVersion = () => '2.0.0';

  store = await restoreStore(phone);

  expect(getHome.select()(store.getState()).data).toBeUndefined();
});
