import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { getTimestamp } from '../../../dev/memoryApi/state';
import { advanceTimers, pressControl } from '../../../test/appSteps';
import { createConsolePhone, openConsole } from '../../../test/consoleSteps';
import type { Dashboard } from '../../store/api/generatedApi';

async function openDashboard(overrides: Partial<Dashboard> = {}, ageSeconds = 0) {
  const phone = await createConsolePhone();
  const dashboard: Dashboard = {
    redemptionQueue: {
      openCount: 12,
      oldestCreatedAt: getTimestamp(phone.clock, -19.5 * 3600),
      amountsDue: [],
    },
    ticketQueue: { waitingCount: 0, isCountCapped: false, oldestWaitingSince: null },
    refreshedAt: getTimestamp(phone.clock, -ageSeconds),
    days: [
      { date: '2027-01-05', issuedXp: 9000, redeemedXp: 5000, activePlayerCount: 40 },
      { date: '2027-01-06', issuedXp: 3000, redeemedXp: 0, activePlayerCount: 20 },
    ],
    outstandingXp: 482_000,
    outstandingCosts: [{ currency: 'USD', valueCents: 53_556 }],
    ...overrides,
  };
  phone.api.handlers['GET /operator/dashboard'] = () => dashboard;
  await openConsole(phone);
  return dashboard;
}

test('a queue tile has its size and its longest wait', async () => {
  await openDashboard();

  expect(screen.getByRole('button', { name: 'Redemptions' })).toHaveAccessibilityValue({
    text: '12 waiting. Oldest 19 h',
  });
});

test('an empty queue reads "All clear"', async () => {
  await openDashboard();

  expect(screen.getByRole('button', { name: 'Tickets' })).toHaveTextContent(/All clear/);
});

test('outstanding XP is priced', async () => {
  await openDashboard();

  expect(screen.getByText('Up to $535.56 at catalogue prices')).toBeOnTheScreen();
});

test('an empty catalogue gives no price', async () => {
  await openDashboard({ outstandingCosts: [] });

  expect(screen.getByText(/^Add a reward/)).toBeOnTheScreen();
});

describe('after a step to the previous day', () => {
  beforeEach(async () => {
    await openDashboard();
    await pressControl('Previous day');
  });

  test('its date is shown', () => {
    expect(screen.getByText('Tuesday 5 Jan')).toBeOnTheScreen();
  });

  test('its figures are shown', () => {
    expect(screen.getByLabelText('XP issued: 9,000. Daily average: 6,000')).toBeOnTheScreen();
  });
});

test.each([
  [130, 'Totals updated 2 min ago'],
  [7300, 'Out of date: totals were counted 2 h ago.'],
])('totals that are %i s old read "%s"', async (ageSeconds, expectedText) => {
  await openDashboard({}, ageSeconds);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('totals that were never computed say so', async () => {
  await openDashboard({ refreshedAt: null });

  expect(screen.getByText(/^Totals haven't been counted yet/)).toBeOnTheScreen();
});

test('the totals are refetched after a minute', async () => {
  const dashboard = await openDashboard();
  dashboard.outstandingXp = 490_000;

  await advanceTimers(75_000);

  expect(screen.getByText('490,000')).toBeOnTheScreen();
});

test('the links work when the dashboard fails to load', async () => {
  const phone = await createConsolePhone();
  phone.api.handlers['GET /operator/dashboard'] = () => createErrorResponse(500, 'internal_error');
  await openConsole(phone);

  await pressControl('Players');

  expect(screen.getByText('Newest players')).toBeOnTheScreen();
});
