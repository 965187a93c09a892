import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToasts } from '../../hooks/useToasts';
import { type RedemptionSummary, useCancelRedemptionMutation } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';

interface CancelRequestSheetProps {
  redemption: RedemptionSummary;
  onClose(): void;
}

export function CancelRequestSheet({ redemption, onClose }: CancelRequestSheetProps) {
  const { announceSuccess } = useToasts();
  const [cancelRedemption, request] = useCancelRedemptionMutation();
  const refund = formatXp(redemption.xpCost);

  async function cancelRequest(): Promise<void> {
    const { error } = await cancelRedemption({ id: redemption.id });
    if (!error) {
      announceSuccess(`${refund} is back in your balance`);
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title="Cancel this request?"
      message={`You'll get your ${refund} back right away.`}
      confirmLabel="Cancel and refund"
      cancelLabel="Keep request"
      isDestructive
      request={request}
      onConfirm={cancelRequest}
      onClose={onClose}
    />
  );
}
