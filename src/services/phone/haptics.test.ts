import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

// The library's own mock is missing from its package exports.
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('%s feedback triggers the %s haptic', (kind, expectedType) => {
  haptics.triggerFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
