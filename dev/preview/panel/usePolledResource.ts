import { useEffect, useState } from 'react';

import { callDevApi } from '../devApi';

const POLL_INTERVAL_MS = 2_000;

/** Returns undefined while the dev server does not answer. */
export function usePolledResource<Body>(path: string): Body | undefined {
  const [body, setBody] = useState<Body>();
  useEffect(() => {
    const pollResource = () => callDevApi<Body>(path).then(setBody, () => setBody(undefined));
    pollResource();
    const intervalId = setInterval(pollResource, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [path]);
  return body;
}
