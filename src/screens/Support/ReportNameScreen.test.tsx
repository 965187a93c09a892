import { screen } from '@testing-library/react-native';

import { RIVAL_TEAM } from '../../../dev/memoryApi/arenas';
import { buildTicket, createTicketHandlers } from '../../../dev/memoryApi/support';
import { pressControl } from '../../../test/appSteps';
import { createArenaPhone, openLeaderboard } from '../../../test/arenaSteps';

async function openReport(tabName: string, name: string) {
  const phone = await createArenaPhone();
  Object.assign(phone.api.handlers, createTicketHandlers(buildTicket()));
  await openLeaderboard(phone);
  await pressControl(tabName, 'tab');
  await pressControl(new RegExp(name));
  await pressControl('Report name');
  return phone;
}

test('a report cannot be sent without a reason', async () => {
  await openReport('Players', 'Rival_5');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test.each([
  ['Players', 'Rival_5', { userId: 'rival-5' }],
  ['Teams', RIVAL_TEAM.name, { teamId: RIVAL_TEAM.id }],
])('a report from the %s tab sends the id and not the name', async (tabName, name, target) => {
  const phone = await openReport(tabName, name);
  await pressControl('Spam or advertising', 'radio');

  await pressControl('Send report');

  const [request] = phone.api.listRequests('POST /name-reports');
  expect(request.body).toEqual({ reason: 'advertising', ...target });
});
