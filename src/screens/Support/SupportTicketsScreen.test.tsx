import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../dev/memoryApi/support';
import { emitSocketEvent } from '../../../test/appSteps';
import { createSupportPhone, openSupport } from '../../../test/supportSteps';

test('an empty list invites a first ticket', async () => {
  const phone = await createSupportPhone();
  phone.api.handlers['GET /tickets'] = () => ({ items: [], nextCursor: null });

  await openSupport(phone);

  expect(screen.getByText('How can we help?')).toBeOnTheScreen();
});

test('a row attributes the last message to support', async () => {
  const lastMessage = buildMessage('operator', 'Which game?');

  await openSupport(await createSupportPhone({ lastMessage }));

  expect(screen.getByText('Support: Which game?')).toBeOnTheScreen();
});

test('a ticketChanged event updates the state of a row', async () => {
  const phone = await createSupportPhone();
  await openSupport(phone);
  phone.ticket.state = 'answered';

  await emitSocketEvent(phone, 'ticketChanged', phone.ticket);

  expect(screen.getByText('Answered')).toBeOnTheScreen();
});

test('tickets are listed after an offline launch', async () => {
  const phone = await createSupportPhone();
  await openSupport(phone);
  screen.unmount();
  phone.network.setAirplaneMode(true);

  await openSupport(phone);

  expect(screen.getByText('Missing game XP')).toBeOnTheScreen();
});
