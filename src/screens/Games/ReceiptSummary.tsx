import type { ArtworkName } from '../../assets/images';
import { Badge } from '../../components/Feedback/Badge';
import type { GameReceipt } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { ResultHeadline } from './ResultHeadline';
import { describeScore } from './sessionTexts';

function getHeadline(receipt: GameReceipt): { artwork: ArtworkName; title: string } {
  if (receipt.xpGranted > 0) {
    return { artwork: 'xp', title: `+${formatXp(receipt.xpGranted)}` };
  }
  return receipt.countedSeconds < receipt.minPaidSeconds
    ? { artwork: 'crystal', title: 'Too short for XP' }
    : { artwork: 'trophy', title: 'Daily cap reached' };
}

interface ReceiptSummaryProps {
  receipt: GameReceipt;
}

export function ReceiptSummary({ receipt }: ReceiptSummaryProps) {
  return (
    <ResultHeadline {...getHeadline(receipt)} subtitle={describeScore(receipt)}>
      {receipt.isPersonalBest && <Badge tone="success">New personal best</Badge>}
    </ResultHeadline>
  );
}
