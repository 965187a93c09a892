import type { StartListening } from '../rootReducer';
import { endSession, startSession } from '../slices/sessionSlice';

/** Keeps the PushGateway registered for as long as a user is signed in. */
export function listenForPushRegistration(startListening: StartListening): void {
  startListening({
    actionCreator: startSession,
    effect: ({ payload: userId }, { extra: { pushGateway } }) => pushGateway.register(userId),
  });

  startListening({
    actionCreator: endSession,
    effect: (_action, { extra: { pushGateway } }) => pushGateway.unregister(),
  });
}
