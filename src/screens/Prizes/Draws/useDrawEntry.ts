import { useState } from 'react';

import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useStoreDispatch } from '../../../hooks/useStore';
import { useServices } from '../../../services/ServicesContext';
import { isRetryableFailure, type RequestError } from '../../../store/api/failures';
import {
  type DrawEntryReceipt,
  type PlayerDraw,
  useEnterDrawMutation,
} from '../../../store/api/generatedApi';
import { cacheDraw } from '../../../store/api/prizeCache';
import { saveSeedHash } from '../savedSeedHashes';
import { useEntryLock } from './useEntryLock';

interface DrawEntry {
  entryCount: number;
  receipt: DrawEntryReceipt | undefined;
  error: RequestError | undefined;
  isBusy: boolean;
  lockReason: string | null;
  changeEntryCount(entryCount: number): void;
  submitEntry(): Promise<void>;
}

export function useDrawEntry(draw: PlayerDraw): DrawEntry {
  const dispatch = useStoreDispatch();
  const { haptics, keyValueStore } = useServices();
  const [entryCount, setEntryCount] = useState(1);
  const [enterDraw, request] = useEnterDrawMutation();
  const sendIdempotently = useIdempotentRequest(`enterDraw:${draw.id}`);
  const { lockReason } = useEntryLock(draw, entryCount);
  // An unanswered request may already have spent the tickets, which must not block its retry.
  const isUnanswered = request.isLoading || isRetryableFailure(request.error);

  function changeEntryCount(newEntryCount: number): void {
    haptics.triggerFeedback('selection');
    request.reset();
    setEntryCount(newEntryCount);
  }

  async function submitEntry(): Promise<void> {
    const { data: receipt } = await sendIdempotently(header =>
      enterDraw({ ...header, id: draw.id, drawEntryRequest: { entryCount } }),
    );
    if (receipt !== undefined) {
      haptics.triggerFeedback('success');
      saveSeedHash(keyValueStore, receipt);
      dispatch(cacheDraw(receipt));
    }
  }

  return {
    entryCount,
    receipt: request.data,
    error: request.error,
    isBusy: request.isLoading,
    lockReason: isUnanswered ? null : lockReason,
    changeEntryCount,
    submitEntry,
  };
}
