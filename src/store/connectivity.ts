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
      const appStateSubscription = AppState.addEventListener('change', appState => {
        dispatch(setForeground(appState === 'active'));
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
      });
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    });
}
