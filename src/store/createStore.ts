import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { api } from './api/cacheTags';
import { listenForListRefetch } from './listRefetch';
import { listenForPreferenceUpdates } from './notifications/preferences';
import { listenForPushRegistration } from './notifications/registration';
import { listenForResponses } from './responseCache';
import { rootReducer, type StoreDispatch, type StoreState } from './rootReducer';
import { listenForServerTime } from './serverClock';
import { listenForSessionEnd } from './session';

export function createStore(services: Services): Store<StoreState> & { dispatch: StoreDispatch } {
  const listeners = createListenerMiddleware<StoreState, StoreDispatch, Services>({
    extra: services,
  });
  listenForPreferenceUpdates(listeners.startListening);
  listenForPushRegistration(listeners.startListening);
  listenForListRefetch(listeners.startListening);
  listenForResponses(listeners.startListening);
  listenForServerTime(listeners.startListening);
  listenForSessionEnd(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two development checks traverse the whole query cache after every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
