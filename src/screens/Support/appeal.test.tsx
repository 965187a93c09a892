import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../../../test/appSteps';
import { createSupportPhone } from '../../../test/supportSteps';

async function launchAsSuspendedPlayer() {
  const phone = await createSupportPhone();
  Object.assign(phone.api.home.user, { status: 'suspended', suspensionReason: 'Automated play' });
  await launchApp(phone);
  return phone;
}

async function openAppeal() {
  const phone = await launchAsSuspendedPlayer();
  await pressControl('Appeal');
  return phone;
}

test('Home shows the reason for a suspension', async () => {
  await launchAsSuspendedPlayer();

  expect(screen.getByText('Automated play')).toBeOnTheScreen();
});

test('an appeal from Profile starts a ticket about the suspension', async () => {
  await launchAsSuspendedPlayer();
  await pressControl('Profile');

  await pressControl('Appeal');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(/suspension/i);
});

test('the form repeats the reason for the suspension', async () => {
  await openAppeal();

  expect(screen.getByText('Why your account was suspended')).toBeOnTheScreen();
  expect(screen.getByText('Automated play')).toBeOnTheScreen();
});

test('an appeal needs only a message', async () => {
  const phone = await openAppeal();
  await fillField('Message', 'I played every game myself.');

  await pressControl('Send ticket');

  expect(phone.api.listRequests('POST /tickets')[0].body).toEqual({
    category: 'account',
    subject: 'Suspension appeal',
    body: 'I played every game myself.',
  });
});
