import { View } from 'react-native';

import { Artwork } from '../../../components/Media/Artwork';
import { Avatar } from '../../../components/Media/Avatar';
import { useAccount } from '../../../hooks/useHome';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { formatEntryNumber, formatPrizeParts } from '../../../utils/formatDraws';
import { formatAmount, formatInteger } from '../../../utils/formatNumbers';
import { formatDate } from '../../../utils/formatTimes';
import { OutcomeCard } from './OutcomeCard';

interface DrawOutcomeProps {
  /** Drawn or cancelled. */
  draw: PlayerDraw;
}

export function DrawOutcome({ draw }: DrawOutcomeProps) {
  const { winner, winningNumber, ownEntryCount, totalEntryCount } = draw;
  const isOwnWin = draw.winnerId === useAccount().id;
  const hasEntered = ownEntryCount > 0;

  if (draw.state === 'cancelled') {
    const refund = formatAmount(ownEntryCount * draw.ticketCost, 'ticket');
    return (
      <OutcomeCard
        illustration={<Artwork name="ticket" size={96} />}
        title="This draw was cancelled"
        message={
          hasEntered
            ? `You get your ${refund} back automatically.`
            : 'Everyone who entered gets their tickets back.'
        }
      />
    );
  }
  if (winner === null || winningNumber === null) {
    return (
      <OutcomeCard
        illustration={<Artwork name="gift" size={96} />}
        title="No winner"
        message={
          totalEntryCount === 0
            ? 'Nobody entered this draw.'
            : 'Every entry belonged to an account that could no longer win.'
        }
      />
    );
  }

  const summary = `Entry ${formatEntryNumber(winningNumber)} of ${formatInteger(totalEntryCount)} was drawn on ${formatDate(draw.endedAt ?? draw.closesAt)}.`;
  return isOwnWin ? (
    <OutcomeCard
      illustration={<Artwork name="trophy" size={124} />}
      title="You won!"
      prizeParts={formatPrizeParts(draw)}
      message={`${summary} The prize is in your wallet.`}
      isOwnWin
    />
  ) : (
    <OutcomeCard
      illustration={
        <View className="rounded-full border-[3px] border-xp">
          <Avatar avatarKey={winner.avatarKey} size={76} />
        </View>
      }
      title={`${winner.displayName} won`}
      prizeParts={formatPrizeParts(draw)}
      message={hasEntered ? `${summary} Not yours this time.` : summary}
    />
  );
}
