import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { formatRewardTitle } from '../../components/Card/rewardTypes';
import { FormField } from '../../components/Input/FormField';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToasts } from '../../hooks/useToasts';
import {
  type RedemptionQueueItem,
  useRejectRedemptionMutation,
} from '../../store/api/generatedApi';
import { reasonSchema } from '../../utils/fieldSchemas';
import { formatXp } from '../../utils/formatNumbers';

const rejectionSchema = z.object({ reason: reasonSchema });

interface RejectionSheetProps {
  redemption: RedemptionQueueItem;
  onClose(): void;
}

export function RejectionSheet({ redemption, onClose }: RejectionSheetProps) {
  const { id, player, xpCost } = redemption;
  const { announceSuccess } = useToasts();
  const [rejectRedemption, request] = useRejectRedemptionMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });

  const submitForm = handleSubmit(async redemptionRejection => {
    const { error } = await rejectRedemption({ id, redemptionRejection });
    if (!error) {
      announceSuccess('Rejected and refunded');
      onClose();
    }
  });

  return (
    <ConfirmSheet
      title={`Reject this ${formatRewardTitle(redemption)}?`}
      message={`${player.displayName} gets ${formatXp(xpCost)} back and reads your reason.`}
      confirmLabel="Reject and refund"
      isDestructive
      request={request}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Say what went wrong and what they can do next."
        multiline
      />
    </ConfirmSheet>
  );
}
