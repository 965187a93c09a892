import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, relaunchApp } from '../../../test/appSteps';
import { createTestPhone } from '../../../test/testPhone';

test('the three slides lead to Welcome', async () => {
  await launchApp(createTestPhone());
  await pressControl('Next');
  await pressControl('Next');

  await pressControl('Get started');

  expect(screen.getByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
});

test('the second launch starts on Welcome', async () => {
  const phone = createTestPhone();
  await launchApp(phone);
  await pressControl('Skip');

  await relaunchApp(phone);

  expect(screen.getByRole('button', { name: 'Create free account' })).toBeOnTheScreen();
});
