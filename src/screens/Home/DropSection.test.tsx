import { screen } from '@testing-library/react-native';

import { addDrop } from '../../../dev/memoryApi/drops';
import { getTimestamp } from '../../../dev/memoryApi/state';
import { emitSocketEvent, launchApp, pressControl, setAirplaneMode } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

test('a grab raises the balance', async () => {
  addDrop(phone.api);
  await launchApp(phone);

  await pressControl('Grab Evening drop');

  expect(screen.getByLabelText('Balance: 25 XP')).toBeOnTheScreen();
});

test('a drop that runs out shows "All gone" from the socket event', async () => {
  const drop = addDrop(phone.api);
  await launchApp(phone);

  await emitSocketEvent(phone, 'dropChanged', { ...drop, remaining: 0 });

  expect(screen.getByText('All gone')).toBeOnTheScreen();
});

test('between drops, only the next one is shown', async () => {
  addDrop(phone.api, { title: 'Next drop', opensAt: getTimestamp(phone.clock, 600) });
  addDrop(phone.api, { title: 'Later drop', opensAt: getTimestamp(phone.clock, 1_200) });

  await launchApp(phone);

  expect(screen.getByText(/ drop · 25 XP/)).toHaveTextContent('Next drop · 25 XP');
});

test('Grab is disabled while offline', async () => {
  addDrop(phone.api);
  await launchApp(phone);

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Grab Evening drop' })).toBeDisabled();
});
