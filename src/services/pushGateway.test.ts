import { createMemoryKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createManualLiveSocket } from '../../dev/standIns/liveSocket';
import { createFakeNotificationCenter } from '../../dev/standIns/notificationCenter';
import { createPushGateway } from './pushGateway';

const MESSAGE = { id: 'message-1', kind: 'ticketReply', title: 'Title', body: 'Body', refId: null };

function createRegisteredGateway(store = createMemoryKeyValueStore()) {
  const socket = createManualLiveSocket();
  const center = createFakeNotificationCenter(store, { getEpochMs: () => 0 }, jest.fn());
  const gateway = createPushGateway(socket, store, center);
  const deliveredMessages = [];
  gateway.register('player-1');
  gateway.onMessage(message => deliveredMessages.push(message));
  socket.connect();
  return { gateway, socket, center, store, deliveredMessages };
}

async function collectTaps(gateway) {
  const tappedMessages = [];
  gateway.onTap(message => tappedMessages.push(message));
  await jest.runAllTimersAsync();
  return tappedMessages;
}

test("the socket's message is delivered", () => {
  const { socket, deliveredMessages } = createRegisteredGateway();

  socket.emitEvent('notificationCreated', MESSAGE);

  expect(deliveredMessages).toEqual([MESSAGE]);
});

test('messages from before the sign-in are not delivered', () => {
  const { gateway, deliveredMessages } = createRegisteredGateway();

  gateway.deliverMissedMessages([MESSAGE]);

  expect(deliveredMessages).toEqual([]);
});

test('a message that arrives by catch-up and by socket is delivered once', () => {
  const { gateway, socket, deliveredMessages } = createRegisteredGateway();
  gateway.deliverMissedMessages([]);

  gateway.deliverMissedMessages([MESSAGE]);
  socket.emitEvent('notificationCreated', MESSAGE);

  expect(deliveredMessages).toEqual([MESSAGE]);
});

test('a delivered message is not delivered again after a restart', () => {
  const { socket, store } = createRegisteredGateway();
  socket.emitEvent('notificationCreated', MESSAGE);
  const { gateway, deliveredMessages } = createRegisteredGateway(store);

  gateway.deliverMissedMessages([MESSAGE]);

  expect(deliveredMessages).toEqual([]);
});

test('nothing is delivered after unregistering', async () => {
  const { gateway, socket, deliveredMessages } = createRegisteredGateway();
  await gateway.unregister();

  socket.emitEvent('notificationCreated', MESSAGE);

  expect(deliveredMessages).toEqual([]);
});

test('unregistering cancels a reminder that was still being scheduled', async () => {
  const { gateway, center } = createRegisteredGateway();
  const { replaceReminders } = center;
  center.replaceReminders = async reminders => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await replaceReminders(reminders);
  };

  gateway.replaceReminders([{ ...MESSAGE, triggerEpochMs: 1000 }]);
  gateway.unregister();
  await jest.runAllTimersAsync();

  expect(center.getState().scheduledReminders).toEqual([]);
});

test('a tap waits for its handler', async () => {
  const { gateway, center } = createRegisteredGateway();

  center.tapMessage(MESSAGE);

  expect(await collectTaps(gateway)).toEqual([MESSAGE]);
});

test('a tap reported as an event and as the launch message is handled once', async () => {
  const { gateway, center } = createRegisteredGateway();

  center.tapMessage(MESSAGE);
  center.setLaunchMessage(MESSAGE);

  expect(await collectTaps(gateway)).toEqual([MESSAGE]);
});

test.each(['tapMessage', 'setLaunchMessage'])(
  'a tap by %s before a sign-out does not reach the next user',
  async tapMethod => {
    const { gateway, center } = createRegisteredGateway();
    center[tapMethod](MESSAGE);

    await gateway.unregister();
    gateway.register('player-2');

    expect(await collectTaps(gateway)).toEqual([]);
  },
);
