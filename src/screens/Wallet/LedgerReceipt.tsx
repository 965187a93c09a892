import { Card } from '../../components/Card/Card';
import { FeatureCard } from '../../components/Card/FeatureCard';
import { Notice } from '../../components/Feedback/Notice';
import { DetailRow } from '../../components/List/DetailRow';
import { LEDGER_SOURCES } from '../../components/List/ledgerSources';
import { Artwork } from '../../components/Media/Artwork';
import { Glow } from '../../components/Media/Glow';
import { Amount } from '../../components/Text/Amount';
import { Typography } from '../../components/Text/Typography';
import type { LedgerItem } from '../../store/api/generatedApi';
import { formatAmount } from '../../utils/formatNumbers';
import { formatFullDateTime } from '../../utils/formatTimes';

interface LedgerReceiptProps {
  entry: LedgerItem;
}

export function LedgerReceipt({ entry }: LedgerReceiptProps) {
  const { amount, balanceAfter, currency, createdAt } = entry;
  return (
    <>
      <FeatureCard className="items-center gap-1 px-4 py-6">
        <Glow className="-top-8 h-44 w-44" color={currency} opacity={0.35} />
        <Artwork name={currency} size={68} />
        <Typography variant="display" className="mt-1 text-center">
          {amount > 0 ? '+' : '−'}
          {formatAmount(Math.abs(amount), currency)}
        </Typography>
        <Typography variant="bodyStrong" color="brandPale" className="text-center">
          {entry.description}
        </Typography>
      </FeatureCard>
      {entry.adjustmentReason && <Notice message={`Reason: ${entry.adjustmentReason}`} />}
      <Card className="px-4 py-2.5">
        <DetailRow label="Category" value={LEDGER_SOURCES[entry.source].label} />
        <DetailRow label="Time" value={formatFullDateTime(createdAt)} />
        <DetailRow label="Balance before" value={formatAmount(balanceAfter - amount, currency)} />
        <DetailRow
          label="Balance after"
          value={<Amount value={balanceAfter} currency={currency} />}
        />
      </Card>
    </>
  );
}
