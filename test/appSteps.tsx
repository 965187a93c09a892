/** What a test can do on any screen: launch the app, let time pass, press and type. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../App';
import type { TestPhone } from './testPhone';

export async function launchApp(phone: TestPhone) {
  // The preset's AppState mock would keep the listeners of earlier launches.
  jest.mocked(AppState.addEventListener).mockClear();
  render(<App services={phone.services} />);
  await advanceTimers();
}

export async function relaunchApp(phone: TestPhone) {
  screen.unmount();
  await launchApp(phone);
}

/** Lets responses, renders and the timers within `durationMs` complete. */
export async function advanceTimers(durationMs = 300) {
  // React commits when act() ends, and what a commit starts needs another round.
  const roundCount = 6;
  for (let round = 0; round < roundCount; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / roundCount));
  }
}

/** Calls `change` inside act(), then completes the requests and renders that it causes. */
export async function applyChange(change: () => unknown) {
  await act(async () => {
    change();
  });
  await advanceTimers();
}

/** Moves the phone's and the API's clock without running the timers in between. */
export async function advanceClock(phone: TestPhone, seconds: number) {
  await applyChange(() => phone.clock.advanceTime(seconds));
}

export async function setAirplaneMode(phone: TestPhone, isEnabled: boolean) {
  await applyChange(() => phone.network.setAirplaneMode(isEnabled));
}

export async function emitSocketEvent(phone: TestPhone, eventName: string, payload?: unknown) {
  await applyChange(() => phone.socket.emitEvent(eventName, payload));
}

export async function setAppState(appState: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  await applyChange(() => subscriptions.forEach(([, listener]) => listener(appState)));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  await applyChange(() => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await applyChange(() => fireEvent.changeText(field, text));
}

/** Fills a field and waits for its debounced check. */
export async function fillCheckedField(label: string, text: string) {
  await fillField(label, text);
  await advanceTimers(900);
}
