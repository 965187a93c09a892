import { useEffect, useRef } from 'react';

import { useServices } from '../services/ServicesContext';
import { api, BALANCE_TAGS, updateHome } from '../store/api/cacheTags';
import { addTagTypes, type Balances } from '../store/api/generatedApi';
import { selectIsOnline } from '../store/slices/connectivitySlice';
import { useSocketEvent } from './useSocketEvent';
import { useStoreDispatch, useStoreSelector } from './useStore';

/** Keeps the socket connected while the user is signed in, and the account current through it. */
export function useLiveUpdates(): void {
  const { liveSocket } = useServices();
  const dispatch = useStoreDispatch();
  const isOnline = useStoreSelector(selectIsOnline);
  const hasMissedEventsRef = useRef(false);

  useEffect(() => {
    if (isOnline) {
      liveSocket.connect();
      return () => liveSocket.disconnect();
    }
  }, [liveSocket, isOnline]);

  function recordInterruption(): void {
    hasMissedEventsRef.current = true;
  }
  useSocketEvent('disconnect', recordInterruption);
  useSocketEvent('connect_error', recordInterruption);
  useSocketEvent('connect', () => {
    if (hasMissedEventsRef.current) {
      dispatch(api.util.invalidateTags([...addTagTypes]));
    }
  });

  useSocketEvent('accountChanged', () => dispatch(api.util.invalidateTags(['home'])));
  useSocketEvent('ticketChanged', () => dispatch(api.util.invalidateTags(['support'])));
  useSocketEvent<Balances>('balanceChanged', balances => {
    dispatch(
      updateHome(home => {
        Object.assign(home.user, balances);
      }),
    );
    dispatch(api.util.invalidateTags([...BALANCE_TAGS]));
  });
}
