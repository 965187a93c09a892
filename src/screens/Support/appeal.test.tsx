import { screen } from '@testing-library/react-native';

import { createSupportPhone } from '../../../test/supportPhone';
import { fillField, launchApp, pressControl } from '../../../test/testPhone';

async function openAppeal() {
  const phone = await createSupportPhone();
  Object.assign(phone.api.home.user, { status: 'suspended', suspensionReason: 'Automated play' });
  await launchApp(phone);
  await pressControl('Appeal');
  return phone;
}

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
    subject: 'Please review my suspension',
    body: 'I played every game myself.',
  });
});
