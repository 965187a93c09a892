import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services/types';
import { api } from './api/cacheTags';
import { listenForListRefetch } from './listRefetch';
import { listenForNotificationSetup } from './notifications/preferences';
import { listenForResponses } from './responseCache';
import { rootReducer, type StoreDispatch, type StoreState } from './rootReducer';
import { listenForSessionEnd } from './session';

export function createStore(services: Services): Store<StoreState> & { dispatch: StoreDispatch } {
  const listeners = createListenerMiddleware<StoreState, StoreDispatch, Services>({
    extra: services,
  });
  listenForNotificationSetup(listeners.startListening);
  listenForListRefetch(listeners.startListening);
  listenForResponses(listeners.startListening);
  listenForSessionEnd(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two development checks walk the whole query cache after every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
