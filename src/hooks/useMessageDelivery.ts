import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { openMessage, receiveMessage } from '../store/notifications/messages';
import { useHome } from './useHome';
import { useStoreDispatch } from './useStore';

/** Passes the server's messages, and taps on system notifications, to the store. */
export function useMessageDelivery(): void {
  const { pushGateway } = useServices();
  const dispatch = useStoreDispatch();
  const { latestItems } = useHome().inbox;

  useEffect(
    () => pushGateway.onMessage(message => dispatch(receiveMessage(message))),
    [dispatch, pushGateway],
  );
  useEffect(
    () => pushGateway.onTap(message => dispatch(openMessage(message))),
    [dispatch, pushGateway],
  );

  // Home is refetched on launch and on every reconnect, so it includes the missed messages.
  useEffect(() => {
    pushGateway.deliverMissedMessages(latestItems.filter(item => !item.isRead).reverse());
  }, [latestItems, pushGateway]);
}
