import type { PublicDraw, PublicDrop } from '../store/api/generatedApi';
import { cacheDraw, cacheDrop } from '../store/api/prizeCache';
import { useSocketEvent } from './useSocketEvent';
import { useStoreDispatch } from './useStore';

export function useLivePrizes(): void {
  const dispatch = useStoreDispatch();
  useSocketEvent<PublicDrop>('dropChanged', drop => dispatch(cacheDrop(drop)));
  useSocketEvent<PublicDraw>('drawChanged', draw => dispatch(cacheDraw(draw)));
}
