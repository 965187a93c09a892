import { advanceTimers, launchApp, pressControl } from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';
import { Typography } from './Typography';

// Every part of a screen renders text, so the calls of Typography show which parts rendered.
jest.mock('./Typography', () => ({
  Typography: jest.fn(jest.requireActual('./Typography').Typography),
}));

test('a tick on Home re-renders only the countdown', async () => {
  await launchApp(await createSignedInPhone());
  await pressControl('Start mining');
  await advanceTimers(5_000);
  jest.mocked(Typography).mockClear();

  await advanceTimers(3_000);

  const renderedRoles = jest.mocked(Typography).mock.calls.map(([{ role }]) => role);
  expect(renderedRoles).toEqual(['timer', 'timer', 'timer']);
});
