import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/appSteps';
import { createConsolePhone, openConsole } from '../../../test/consoleSteps';
import type { AuditItem, AuditPage } from '../../store/api/generatedApi';

const SUSPENSION: AuditItem = {
  id: 1,
  operatorName: 'Keeper',
  operatorAvatarKey: 'avatar-04',
  description: 'suspended',
  target: { kind: 'player', id: 'user-2', name: 'Amara' },
  createdAt: '2027-01-06T09:00:00Z',
};

async function openAuditLog(items: AuditItem[]) {
  const phone = await createConsolePhone();
  phone.api.handlers['GET /operator/audit-log'] = (): AuditPage => ({ items, nextCursor: null });
  await openConsole(phone);
  await pressControl('Audit log');
}

test('an entry opens its player', async () => {
  await openAuditLog([SUSPENSION]);

  await pressControl(/^Keeper suspended Amara/);

  expect(screen.getByText('amara@example.com')).toBeOnTheScreen();
});

test('an entry about content opens its list', async () => {
  const target = { kind: 'drop', id: 'drop-1', name: 'Evening drop' } as const;
  await openAuditLog([{ ...SUSPENSION, description: 'edited the drop', target }]);

  await pressControl(/Evening drop/);

  expect(screen.getByRole('heading', { name: 'Drops' })).toBeOnTheScreen();
});

describe('an entry whose target was deleted', () => {
  beforeEach(async () => {
    await openAuditLog([{ ...SUSPENSION, description: 'closed a ticket from', target: null }]);
  });

  test('says so', () => {
    expect(screen.getByText('Keeper closed a ticket from (since deleted)')).toBeOnTheScreen();
  });

  test('opens nothing', () => {
    expect(screen.queryByRole('button', { name: /^Keeper/ })).not.toBeOnTheScreen();
  });
});

test('an empty log says what it will list', async () => {
  await openAuditLog([]);

  expect(screen.getByText('No changes yet')).toBeOnTheScreen();
});
