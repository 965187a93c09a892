import { createBridge } from './bridge';

const postMessage = jest.fn();
const host = { ReactNativeWebView: { postMessage } };

beforeEach(() => postMessage.mockClear());

test('a score is posted as JSON', () => {
  createBridge(host).postScore(40);

  expect(postMessage.mock.calls).toEqual([['{"type":"score","score":40}']]);
});

test('input within a second of an activity message is not posted', () => {
  const bridge = createBridge(host);

  bridge.postActivity(0);
  bridge.postActivity(999);

  expect(postMessage.mock.calls).toEqual([['{"type":"activity"}']]);
});

test('continuous input is posted once a second', () => {
  const bridge = createBridge(host);

  [0, 500, 1000, 1500, 2000].forEach(timestampMs => bridge.postActivity(timestampMs));

  expect(postMessage).toHaveBeenCalledTimes(3);
});

test('posting without a web view does not throw', () => {
  expect(() => createBridge({}).postScore(40)).not.toThrow();
});

test('a web view that is defined late receives the later messages', () => {
  const lateHost = {};
  const bridge = createBridge(lateHost);

  Object.assign(lateHost, host);
  bridge.postScore(40);

  expect(postMessage).toHaveBeenCalledTimes(1);
});
