import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../../../dev/memoryApi/players';
import { advanceTimers, fillField, pressControl } from '../../../test/appSteps';
import { createConsolePhone, openConsole } from '../../../test/consoleSteps';
import type { PlayerSearchResult } from '../../store/api/generatedApi';

async function searchPlayers(text: string, result: PlayerSearchResult) {
  const phone = await createConsolePhone();
  await openConsole(phone);
  await pressControl('Players');
  phone.api.handlers['GET /operator/players'] = () => result;
  await fillField('Find a player', text);
  await advanceTimers();
  return phone;
}

test('an address with a plus tag is sent trimmed and intact', async () => {
  const phone = await searchPlayers(' ren+1@example.com ', { items: [], isTruncated: false });

  const request = phone.api.listRequests('GET /operator/players').at(-1);
  expect(request?.query.get('search')).toBe('ren+1@example.com');
});

test('a search without a match says so', async () => {
  await searchPlayers('nobody', { items: [], isTruncated: false });

  expect(screen.getByText('No one found')).toBeOnTheScreen();
});

test('a suspended match is marked', async () => {
  await searchPlayers('am', { items: [buildPlayer({ status: 'suspended' })], isTruncated: false });

  expect(screen.getByText('Suspended')).toBeOnTheScreen();
});

test('a truncated result asks for more text', async () => {
  await searchPlayers('a', { items: [buildPlayer()], isTruncated: true });

  expect(screen.getByText(/Type more to narrow the list/)).toBeOnTheScreen();
});
