import { LinkButton } from '../../components/Button/LinkButton';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { Card } from '../../components/Card/Card';
import { Notice } from '../../components/Feedback/Notice';
import { DetailRow } from '../../components/List/DetailRow';
import { Amount } from '../../components/Text/Amount';
import { formatInteger, formatXp } from '../../utils/formatNumbers';

interface PriceChangeStepProps {
  previousXpCost: number;
  /** Equal to `previousXpCost` until the catalogue has been refetched. */
  latestXpCost: number;
  xpBalance: number;
  onAccept(): void;
  onClose(): void;
}

export function PriceChangeStep({
  previousXpCost,
  latestXpCost,
  xpBalance,
  onAccept,
  onClose,
}: PriceChangeStepProps) {
  const missingXp = latestXpCost - xpBalance;
  return (
    <>
      <Notice tone="danger" message="The price changed while you were here. Nothing was charged." />
      {latestXpCost !== previousXpCost && (
        <>
          <Card tone="inset" className="px-4 py-2.5">
            <DetailRow label="Old price" value={formatXp(previousXpCost)} color="contentMuted" />
            <DetailRow label="New price" value={<Amount value={latestXpCost} />} />
          </Card>
          <SubmitButton
            label="Use the new price"
            lockReason={missingXp > 0 ? `You need ${formatInteger(missingXp)} more XP.` : null}
            onPress={onAccept}
          />
        </>
      )}
      <LinkButton label="Not now" className="-mt-1.5" onPress={onClose} />
    </>
  );
}
