import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToasts } from '../../hooks/useToasts';
import {
  type RedemptionQueueItem,
  useTakeOverRedemptionMutation,
} from '../../store/api/generatedApi';

interface TakeoverSheetProps {
  redemption: RedemptionQueueItem;
  onClose(): void;
}

export function TakeoverSheet({ redemption, onClose }: TakeoverSheetProps) {
  const { id, operatorId, operatorName } = redemption;
  const { announceSuccess } = useToasts();
  const [takeOverRedemption, request] = useTakeOverRedemptionMutation();

  async function takeOverRequest(expectedOperatorId: string): Promise<void> {
    const { error } = await takeOverRedemption({ id, redemptionTakeover: { expectedOperatorId } });
    if (!error) {
      announceSuccess("It's yours to pay.");
      onClose();
    }
  }

  return (
    operatorId !== null && (
      <ConfirmSheet
        title="Take over this request?"
        message={`First check that ${operatorName ?? 'the other operator'} hasn't sent the reward, so that it isn't paid twice.`}
        confirmLabel="Assign to me"
        request={request}
        onConfirm={() => takeOverRequest(operatorId)}
        onClose={onClose}
      />
    )
  );
}
