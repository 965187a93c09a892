import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl, setAirplaneMode } from '../../../test/appSteps';
import { createConsolePhone, openPlayer } from '../../../test/consoleSteps';

const SUSPEND_ROUTE = 'POST /operator/players/:id/suspend';
const RENAME_ROUTE = 'POST /operator/players/:id/rename';

async function submitSuspension(reason: string) {
  await pressControl('Suspend');
  await fillField('Reason', reason);
  await pressControl('Suspend account');
}

async function submitName(name: string) {
  await pressControl('Rename');
  await fillField('New name', name);
  await pressControl('Save name');
}

test('a suspension shows its reason', async () => {
  const phone = await createConsolePhone();
  phone.api.handlers[SUSPEND_ROUTE] = ({ body }) =>
    Object.assign(phone.player, { status: 'suspended', suspensionReason: body.reason });
  await openPlayer(phone);

  await submitSuspension('Scripted taps');

  expect(screen.getByText('Suspended: Scripted taps')).toBeOnTheScreen();
});

test('a suspension needs a reason', async () => {
  await openPlayer(await createConsolePhone());

  await submitSuspension(' ');

  expect(screen.getByText(/^Give a reason/)).toBeOnTheScreen();
});

test("the sheet reports another operator's earlier suspension", async () => {
  const phone = await createConsolePhone();
  phone.api.handlers[SUSPEND_ROUTE] = () => createErrorResponse(409, 'player_status_changed');
  await openPlayer(phone);
  phone.player.status = 'suspended';

  await submitSuspension('Scripted taps');

  expect(screen.getByText("This account's status has just changed.")).toBeOnTheScreen();
});

test('a new name replaces the old one', async () => {
  const phone = await createConsolePhone();
  phone.api.handlers[RENAME_ROUTE] = ({ body }) => Object.assign(phone.player, body);
  await openPlayer(phone);

  await submitName('Comet');

  expect(screen.getByRole('heading', { name: 'Comet' })).toBeOnTheScreen();
});

test('a taken name is reported once', async () => {
  const phone = await createConsolePhone();
  phone.api.handlers[RENAME_ROUTE] = () => createErrorResponse(409, 'display_name_taken');
  await openPlayer(phone);

  await submitName('Comet');

  expect(screen.getAllByText('That name is taken.')).toHaveLength(1);
});

describe('an account that is pending deletion', () => {
  beforeEach(async () => {
    await openPlayer(
      await createConsolePhone({ status: 'deletionPending', erasesAt: '2027-02-03T12:00:00Z' }),
    );
  });

  test('shows its erasure date', () => {
    expect(screen.getByText(/will be erased on 3 Feb 2027/)).toBeOnTheScreen();
  });

  test('offers no action', () => {
    expect(screen.queryAllByRole('button', { name: /^(Suspend|Adjust|Rename)$/ })).toEqual([]);
  });
});

test('suspending is disabled offline', async () => {
  const phone = await createConsolePhone();
  await openPlayer(phone);

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Suspend' })).toBeDisabled();
});
