import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillCheckedField, fillField, launchApp, pressControl } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

async function openEditor() {
  const phone = await createSignedInPhone();
  phone.api.handlers['PATCH /me'] = ({ body }) => Object.assign(phone.api.home.user, body);
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl('Edit name and avatar');
  return phone;
}

test('Profile shows the saved name', async () => {
  await openEditor();
  await fillField('Display name', 'StarMiner');

  await pressControl('Save');

  expect(screen.getByText('StarMiner')).toBeOnTheScreen();
});

test('a name that was taken meanwhile is refused beside its field', async () => {
  const phone = await openEditor();
  phone.api.handlers['PATCH /me'] = () => createErrorResponse(409, 'display_name_taken');
  await fillField('Display name', 'StarMiner');

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('That name is taken.');
});

test('the own name in another letter case is not reported as taken', async () => {
  const phone = await openEditor();
  phone.api.handlers['POST /auth/display-name/check'] = () => ({ isAvailable: false });

  await fillCheckedField('Display name', 'NOVARIDER');

  expect(screen.queryByText('That name is taken.')).toBeNull();
});

test('going back with another avatar asks first', async () => {
  await openEditor();
  await pressControl('Winking pink gem', 'radio');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
