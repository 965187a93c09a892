import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../../../test/appSteps';
import { sendNotification } from '../../../test/notificationSteps';
import { createSignedInPhone } from '../../../test/testPhone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl('Sign out');
});

async function openNotification() {
  await sendNotification(phone, { kind: 'referralBonus', title: 'Bonus paid' });
  await pressControl(/Bonus paid/);
}

test('an open sheet hides the screen behind it from screen readers', () => {
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('a dismissed sheet makes the screen accessible again', async () => {
  await pressControl('Stay signed in');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});

test('a sheet does not cover the screen that a notification opens', async () => {
  await openNotification();

  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('a sheet returns with its screen', async () => {
  await openNotification();

  await pressControl('Back');

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});
