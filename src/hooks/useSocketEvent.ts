import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

export function useSocketEvent<Payload>(
  eventName: string,
  listener: (payload: Payload) => void,
): void {
  const { liveSocket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => liveSocket.subscribe<Payload>(eventName, payload => handleEvent(payload)),
    [liveSocket, eventName],
  );
}
