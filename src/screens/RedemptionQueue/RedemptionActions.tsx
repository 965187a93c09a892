import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button/Button';
import { Typography } from '../../components/Text/Typography';
import { OFFLINE_LOCK_REASON } from '../../hooks/useActionLock';
import { useAccount } from '../../hooks/useHome';
import { useStoreSelector } from '../../hooks/useStore';
import { useToasts } from '../../hooks/useToasts';
import {
  type RedemptionQueueItem,
  useApproveRedemptionMutation,
} from '../../store/api/generatedApi';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import type { OpenSheet } from './useActionSheet';

interface RedemptionActionsProps {
  /** Pending or approved. */
  redemption: RedemptionQueueItem;
  size: ButtonProps['size'];
  onOpenSheet: OpenSheet;
}

export function RedemptionActions({ redemption, size, onOpenSheet }: RedemptionActionsProps) {
  const operator = useAccount();
  const isOnline = useStoreSelector(selectIsOnline);
  const { announceSuccess, announceFailure } = useToasts();
  const [approveRedemption, { isLoading }] = useApproveRedemptionMutation();

  const isPending = redemption.state === 'pending';
  const isAssignedToSelf = !isPending && redemption.operatorId === operator.id;
  const isAssignedElsewhere = !isPending && !isAssignedToSelf;
  const isApprovalBlocked = isPending && redemption.player.status !== 'active';
  const buttonProps = { size, isDisabled: !isOnline, className: 'grow' };

  async function approveRequest(): Promise<void> {
    const { error } = await approveRedemption({ id: redemption.id });
    if (error) {
      announceFailure(error);
    } else {
      announceSuccess("Approved. It's yours to pay.");
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          label={isAssignedElsewhere ? 'Take over' : 'Reject'}
          variant="outline"
          onPress={() => onOpenSheet(isAssignedElsewhere ? 'takeover' : 'rejection', redemption)}
        />
        {isPending && (
          <Button
            {...buttonProps}
            label="Approve"
            isBusy={isLoading}
            isDisabled={!isOnline || isApprovalBlocked}
            onPress={approveRequest}
          />
        )}
        {isAssignedToSelf && (
          <Button
            {...buttonProps}
            label="Mark paid"
            variant="reward"
            onPress={() => onOpenSheet('reference', redemption)}
          />
        )}
      </View>
      {isAssignedElsewhere &&
        renderCaption(`${redemption.operatorName ?? 'Another operator'} is paying this one.`)}
      {isApprovalBlocked && renderCaption("You can approve once the player's account is active.")}
      {!isOnline && renderCaption(OFFLINE_LOCK_REASON)}
    </View>
  );
}

function renderCaption(text: string) {
  return (
    <Typography variant="caption" color="contentMuted" className="text-center">
      {text}
    </Typography>
  );
}
