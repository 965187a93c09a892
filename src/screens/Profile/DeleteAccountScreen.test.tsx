import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, launchApp, pressControl } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';
import type { ScheduledErasure } from '../../store/api/generatedApi';

async function openDeletion() {
  const phone = await createSignedInPhone();
  Object.assign(phone.api.home.user, { xpBalance: 3420, ticketBalance: 12 });
  phone.api.handlers['DELETE /me'] = (): ScheduledErasure => ({ erasesAt: '2027-02-03T12:00:00Z' });
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl('Delete my account');
  return phone;
}

async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete for good');
}

test('the confirmation names the balance that will be lost', async () => {
  await openDeletion();

  expect(screen.getByText('3,420 XP and 12 tickets')).toBeOnTheScreen();
});

test('another word leaves deletion disabled', async () => {
  await openDeletion();

  await fillField('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

test('deletion returns to Welcome with the erasure date', async () => {
  await openDeletion();

  await confirmDeletion();

  expect(screen.getByText('Its personal data will be erased on 3 Feb 2027.')).toBeOnTheScreen();
});

test("deletion removes only this user's stored values", async () => {
  const { keyValueStore } = (await openDeletion()).services;
  keyValueStore.setString('preferences:player-1', '{}');
  keyValueStore.setString('preferences:player-2', '{}');

  await confirmDeletion();

  const userKeys = keyValueStore.getAllKeys().filter(key => key.includes('player-'));
  expect(userKeys).toEqual(['preferences:player-2']);
});

test('the last operator reads why deletion is refused', async () => {
  const phone = await openDeletion();
  phone.api.handlers['DELETE /me'] = () => createErrorResponse(409, 'last_operator');

  await confirmDeletion();

  expect(screen.getByRole('alert')).toHaveTextContent(/needs at least one operator/);
});
