import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount } from '../../hooks/useHome';
import { useServerTimeGetter } from '../../hooks/useServerClock';
import { useStoreDispatch } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import type { GameSessionTerms } from '../../store/api/generatedApi';
import { enqueueSession, RETRY_PERIOD_MS, saveSession } from '../../store/gameSessionQueue';
import type { QueuedGameSession } from '../../store/slices/gameSessionQueueSlice';
import { parseGameMessage } from './gameMessages';
import { createPlayTimer, type PlayTimer } from './playTimer';

const CHECKPOINT_INTERVAL_MS = 5_000;

interface SessionRecorder {
  timer: PlayTimer;
  handleMessage(data: string): void;
}

/** Records a session's time and highest score, and enqueues it however its screen is closed. */
export function useSessionRecorder(terms: GameSessionTerms, isPlaying: boolean): SessionRecorder {
  const { clock, keyValueStore } = useServices();
  const dispatch = useStoreDispatch();
  const userId = useAccount().id;
  const getServerTime = useServerTimeGetter();
  const [timer] = useState(() => createPlayTimer(clock));
  const highestScore = useRef(0);

  const buildSession = useEffectEvent((): QueuedGameSession => ({
    userId,
    gameSessionId: terms.gameSessionId,
    gameTitle: terms.gameTitle,
    playedSeconds: timer.getPlayedSeconds(),
    score: highestScore.current,
    expiresAt: new Date(getServerTime() + RETRY_PERIOD_MS).toISOString(),
  }));

  useEffect(() => {
    function saveCheckpoint(): void {
      if (timer.getPlayedSeconds() > 0) {
        saveSession(keyValueStore, buildSession());
      }
    }

    if (isPlaying) {
      timer.resume();
      const intervalId = setInterval(saveCheckpoint, CHECKPOINT_INTERVAL_MS);
      return () => {
        clearInterval(intervalId);
        timer.pause();
        saveCheckpoint();
      };
    }
  }, [isPlaying, keyValueStore, timer]);

  useEffect(() => {
    return () => {
      if (timer.getPlayedSeconds() > 0) {
        dispatch(enqueueSession(buildSession()));
      }
    };
  }, [dispatch, timer]);

  function handleMessage(data: string): void {
    const message = parseGameMessage(data);
    if (message?.type === 'activity') {
      timer.recordInput();
    } else if (message?.type === 'score') {
      highestScore.current = Math.max(highestScore.current, message.score);
    }
  }

  return { timer, handleMessage };
}
