import { screen } from '@testing-library/react-native';

import { buildRedemption } from '../../../dev/memoryApi/redemptions';
import { pressControl } from '../../../test/appSteps';
import { createWalletPhone, openWallet } from '../../../test/walletSteps';
import type { LedgerItem } from '../../store/api/generatedApi';

function buildEntry(overrides: Partial<LedgerItem> = {}): LedgerItem {
  return {
    id: 'entry-1',
    userId: 'user-1',
    currency: 'xp',
    amount: 80,
    balanceAfter: 1280,
    source: 'mining',
    refId: 'ref-1',
    description: 'Mining run',
    createdAt: '2027-01-06T12:00:00Z',
    ...overrides,
  };
}

async function openActivity(entries: LedgerItem[], nextCursor: string | null = null) {
  const phone = await createWalletPhone();
  phone.api.handlers['GET /ledger'] = () => ({ items: entries, nextCursor });
  phone.api.handlers['GET /ledger/:id'] = ({ id }) => entries.find(entry => entry.id === id);
  await openWallet(phone, 'Activity');
  return phone;
}

async function openReceipt(overrides: Partial<LedgerItem> = {}) {
  const phone = await openActivity([buildEntry({ description: 'An entry', ...overrides })]);
  await pressControl(/An entry/);
  return phone;
}

test('entries of one day share a heading', async () => {
  await openActivity([
    buildEntry({ id: 'entry-3' }),
    buildEntry({ id: 'entry-2' }),
    buildEntry({ id: 'entry-1', createdAt: '2027-01-05T12:00:00Z' }),
  ]);

  const headings = screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ });
  expect(headings.map(heading => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('a filter is sent to the server', async () => {
  const phone = await openActivity([buildEntry()]);

  await pressControl('XP out', 'radio');

  const { query } = phone.api.listRequests('GET /ledger').at(-1);
  expect(query.toString()).toBe('currency=xp&direction=debit');
});

test('the next page is added below the first', async () => {
  const phone = await openActivity([buildEntry({ id: 'entry-2' })], 'cursor-1');
  phone.api.handlers['GET /ledger'] = () => ({ items: [buildEntry()], nextCursor: null });

  await pressControl('Show more');

  expect(screen.getAllByText('Mining run')).toHaveLength(2);
});

test('a ledger of 10,000 entries mounts a bounded number of rows', async () => {
  await openActivity(
    Array.from({ length: 10_000 }, (_, index) => buildEntry({ id: `entry-${index}` })),
  );

  expect(screen.getAllByText('Mining run').length).toBeLessThanOrEqual(50);
});

test('a receipt shows the balance before and after the entry', async () => {
  await openReceipt({ amount: 80, balanceAfter: 1280 });

  expect(screen.getByText('1,200 XP')).toBeOnTheScreen();
  expect(screen.getByLabelText('1,280 XP')).toBeOnTheScreen();
});

test.each([
  ['game', 'xp', 'See how it was counted'],
  ['draw', 'ticket', 'See the draw'],
  ['refund', 'ticket', 'See the draw'],
  ['redemption', 'xp', 'See the request'],
])('the receipt of a %s entry in %s offers "%s"', async (source, currency, expectedLink) => {
  await openReceipt({ source, currency });

  expect(screen.getByRole('button', { name: expectedLink })).toBeOnTheScreen();
});

test("an XP refund's receipt opens its redemption", async () => {
  const phone = await openReceipt({ source: 'refund', refId: 'redemption-7' });
  phone.api.handlers['GET /redemptions/redemption-7'] = () => buildRedemption();

  await pressControl('See the request');

  expect(screen.getByText('Requested')).toBeOnTheScreen();
});
