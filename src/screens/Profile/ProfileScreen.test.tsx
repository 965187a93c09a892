import { screen } from '@testing-library/react-native';

import { createSignedInPhone, launchApp, pressControl } from '../../../test/testPhone';

test('sign-out removes the tokens', async () => {
  const phone = await createSignedInPhone();
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl('Sign out');

  await pressControl('Yes, sign out');

  expect(await phone.tokenStore.readTokens()).toBeNull();
});

test('cancelling the sign-out closes its sheet', async () => {
  await launchApp(await createSignedInPhone());
  await pressControl('Profile');
  await pressControl('Sign out');

  await pressControl('Stay signed in');

  expect(screen.queryByText('Sign out?')).toBeNull();
});

test('an operator opens the console', async () => {
  const phone = await createSignedInPhone();
  phone.api.home.user.role = 'operator';
  await launchApp(phone);
  await pressControl('Profile');

  await pressControl('Operator console');

  expect(screen.getByRole('heading', { name: 'Console' })).toBeOnTheScreen();
});
