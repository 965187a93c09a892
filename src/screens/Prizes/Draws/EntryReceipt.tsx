import { View } from 'react-native';

import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { DetailRow } from '../../../components/List/DetailRow';
import { Artwork } from '../../../components/Media/Artwork';
import { Glow } from '../../../components/Media/Glow';
import { Typography } from '../../../components/Text/Typography';
import { useServerClock } from '../../../hooks/useServerClock';
import type { DrawEntryReceipt } from '../../../store/api/generatedApi';
import { formatChance } from '../../../utils/formatDraws';
import { formatInteger } from '../../../utils/formatNumbers';
import { formatDeadline } from '../../../utils/formatTimes';
import { EntryNumbers } from '../EntryNumbers';

interface EntryReceiptProps {
  receipt: DrawEntryReceipt;
  onClose(): void;
}

export function EntryReceipt({ receipt, onClose }: EntryReceiptProps) {
  const { newNumbers, ownEntryCount, totalEntryCount } = receipt;
  const closingTime = useServerClock(nowMs => formatDeadline(receipt.closesAt, nowMs));
  const isSingleEntry = newNumbers.firstNumber === newNumbers.lastNumber;
  return (
    <>
      <View className="items-center gap-1">
        <View>
          <Glow className="-inset-x-12 -inset-y-2" color="magenta" />
          <Artwork name="ticket" size={88} />
        </View>
        <Typography role="heading" variant="title">
          You're in!
        </Typography>
        <Typography color="contentMuted" className="text-center">
          Your {isSingleEntry ? 'number' : 'numbers'} for {receipt.prizeTitle}
        </Typography>
      </View>
      <EntryNumbers ranges={[newNumbers]} className="justify-center" />
      <Card tone="inset" className="px-3.5 py-2">
        <DetailRow
          label="Chance now"
          value={formatChance(ownEntryCount, totalEntryCount)}
          color="success"
        />
        <DetailRow label="Tickets left" value={formatInteger(receipt.balances.ticketBalance)} />
        <DetailRow label="Result" value={closingTime} />
      </Card>
      <Button label="Done" onPress={onClose} />
    </>
  );
}
