import { DetailRow } from '../../components/List/DetailRow';
import { Typography } from '../../components/Text/Typography';
import type { GameReceipt } from '../../store/api/generatedApi';
import { formatInteger, formatXp } from '../../utils/formatNumbers';
import { formatDuration } from '../../utils/formatTimes';

function describeUncountedTime({ countedSeconds, maxCountedSeconds }: GameReceipt): string {
  return countedSeconds === maxCountedSeconds
    ? `One session counts for up to ${formatDuration(maxCountedSeconds)}.`
    : 'Time stops counting when you open another game, on any device.';
}

interface ReceiptLinesProps {
  receipt: GameReceipt;
}

/** How the time played became the XP granted. */
export function ReceiptLines({ receipt }: ReceiptLinesProps) {
  const { playedSeconds, countedSeconds, minPaidSeconds, xpBeforeCap, xpGranted } = receipt;
  return (
    <>
      <DetailRow label="Time played" value={formatDuration(playedSeconds, 3)} />
      {countedSeconds < playedSeconds && (
        <>
          <DetailRow label="Time counted" value={formatDuration(countedSeconds)} />
          <Typography variant="caption" color="contentMuted" className="pb-1.5">
            {describeUncountedTime(receipt)}
          </Typography>
        </>
      )}
      {countedSeconds < minPaidSeconds ? (
        <DetailRow label="Needed to earn XP" value={formatDuration(minPaidSeconds)} />
      ) : (
        <DetailRow
          label={`At ${formatXp(receipt.xpPerMinute)} a minute`}
          value={formatXp(xpBeforeCap)}
        />
      )}
      {xpGranted < xpBeforeCap && (
        <DetailRow
          label={`Over the daily cap of ${formatInteger(receipt.dailyXpCap)}`}
          value={`−${formatXp(xpBeforeCap - xpGranted)}`}
        />
      )}
      {receipt.tasks.map(({ id, title, progress, target }) => (
        <DetailRow
          key={id}
          label={`Task: ${title}`}
          value={progress < target ? `${progress} of ${target} min` : 'Complete'}
          color={progress < target ? 'content' : 'success'}
        />
      ))}
    </>
  );
}
