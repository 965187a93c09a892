import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../services/types';
import type { StoreThunk } from './rootReducer';
import { selectIsOnline, setForeground, setOnline } from './slices/connectivitySlice';

/** Mirrors the network and foreground states into the store, which refetches on their return. */
export function watchConnectivity(): StoreThunk<Unsubscribe> {
  return (dispatch, getState, { connectivity }) =>
    setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const unsubscribeFromNetwork = connectivity.subscribe(isOnline => {
        if (isOnline !== selectIsOnline(getState())) {
          dispatch(setOnline(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });
      let wasInBackground = false;
      const appStateSubscription = AppState.addEventListener('change', appState => {
        dispatch(setForeground(appState === 'active'));
        // iOS is 'inactive' under a system prompt or Control Centre, which is no reason to refetch.
        if (appState === 'background') {
          wasInBackground = true;
          dispatch(onFocusLost());
        } else if (appState === 'active' && wasInBackground) {
          wasInBackground = false;
          dispatch(onFocus());
        }
      });
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    });
}
