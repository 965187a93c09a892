import { BackHandler } from 'react-native';

import { backButton } from './backButton';

/** Returns whether the press was reported to the system as handled. */
function pressBackButton(listener = jest.fn()) {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  backButton.interceptPresses(listener);
  const [, handlePress] = addEventListener.mock.lastCall;
  return handlePress();
}

test('a press reaches the listener', () => {
  const listener = jest.fn();

  pressBackButton(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a press is reported as handled', () => {
  expect(pressBackButton()).toBe(true);
});
