import { useEffect } from 'react';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { Card } from '../../components/Card/Card';
import { Sheet } from '../../components/Sheet/Sheet';
import { useActionLock } from '../../hooks/useActionLock';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import type { GameListing, GameReceipt } from '../../store/api/generatedApi';
import { closeGameResult, selectQueuedSession } from '../../store/slices/gameSessionQueueSlice';
import { getRemainingXp } from '../../utils/dailyCap';
import { formatXp } from '../../utils/formatNumbers';
import { chooseNextGame } from './gameChoices';
import { QueuedResult } from './QueuedResult';
import { ReceiptLines } from './ReceiptLines';
import { ReceiptSummary } from './ReceiptSummary';

interface GameResultSheetProps {
  gameSessionId: string;
  /** Absent until the server has accepted the session. */
  receipt?: GameReceipt;
  games: GameListing[];
}

export function GameResultSheet({ gameSessionId, receipt, games }: GameResultSheetProps) {
  const navigation = usePlayerNavigation();
  const dispatch = useStoreDispatch();
  const { haptics } = useServices();
  const queuedSession = useStoreSelector(state => selectQueuedSession(state, gameSessionId));
  const canPlay = useActionLock() === null;
  const nextGame = receipt && canPlay ? chooseNextGame(games, receipt.gameId) : undefined;
  const isPaid = receipt !== undefined && receipt.xpGranted > 0;

  useEffect(() => {
    if (isPaid) {
      haptics.triggerFeedback('success');
    }
  }, [haptics, isPaid]);

  function closeSheet(): void {
    dispatch(closeGameResult());
  }

  function openGame(gameId: string): void {
    closeSheet();
    navigation.navigate('GamePlayer', { gameId });
  }

  return (
    <Sheet onClose={closeSheet}>
      {receipt ? (
        <>
          <ReceiptSummary receipt={receipt} />
          <Card tone="inset" className="px-4 py-2.5">
            <ReceiptLines receipt={receipt} />
          </Card>
        </>
      ) : (
        queuedSession && <QueuedResult session={queuedSession} />
      )}
      {nextGame ? (
        <>
          <Button
            label={`Try ${nextGame.title} · ${formatXp(getRemainingXp(nextGame))} left`}
            onPress={() => openGame(nextGame.id)}
          />
          <LinkButton label="Done" className="-mt-1.5" onPress={closeSheet} />
        </>
      ) : (
        <Button label="Done" variant="outline" onPress={closeSheet} />
      )}
    </Sheet>
  );
}
