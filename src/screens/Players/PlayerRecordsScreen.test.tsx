import { screen } from '@testing-library/react-native';

import { buildPlayer } from '../../../dev/memoryApi/players';
import { pressControl } from '../../../test/appSteps';
import { createConsolePhone, openPlayer } from '../../../test/consoleSteps';
import type { PlayerDevicePage } from '../../store/api/generatedApi';

const OTHER_PLAYER = buildPlayer({ id: 'user-3', displayName: 'Chidi' });

async function openDevices() {
  const phone = await createConsolePhone();
  const page: PlayerDevicePage = {
    items: [
      {
        id: 'id-9f3a1c',
        createdAt: OTHER_PLAYER.createdAt,
        isSignedIn: true,
        otherPlayers: [OTHER_PLAYER],
      },
    ],
    nextCursor: null,
  };
  phone.api.handlers['GET /operator/players/:id/devices'] = () => page;
  phone.api.handlers['POST /operator/players/:id/unlink-device'] = ({ body }) => {
    page.items = page.items.filter(device => device.id !== body.deviceId);
    return {};
  };
  await openPlayer(phone);
  await pressControl('Devices');
  return phone;
}

test.each([
  ['Activity', 'ledger'],
  ['Redemptions', 'redemptions'],
  ['Support tickets', 'tickets'],
  ['Referrals', 'referrals'],
  ['Teams', 'teams'],
  ['Suspensions', 'status-changes'],
])('%s has an empty state', async (title, path) => {
  const phone = await createConsolePhone();
  phone.api.handlers[`GET /operator/players/:id/${path}`] = () => ({ items: [], nextCursor: null });
  await openPlayer(phone);

  await pressControl(title);

  expect(screen.getByText(`No ${title.toLowerCase()}`)).toBeOnTheScreen();
});

test('an account that shares a device can be opened', async () => {
  const phone = await openDevices();

  await pressControl(/^Chidi/);

  expect(phone.api.listRequests('GET /operator/players/:id').at(-1)?.id).toBe(OTHER_PLAYER.id);
});

test('an unlinked device leaves the list', async () => {
  await openDevices();

  await pressControl('Unlink Device 9F3A1C');
  await pressControl('Unlink and sign out');

  expect(screen.getByText('No devices')).toBeOnTheScreen();
});
