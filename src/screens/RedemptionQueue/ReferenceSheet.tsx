import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { CopyableValueCard } from '../../components/Card/CopyableValueCard';
import { formatRewardTitle, REWARD_TYPES } from '../../components/Card/rewardTypes';
import { FormField } from '../../components/Input/FormField';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useToasts } from '../../hooks/useToasts';
import {
  type RedemptionQueueItem,
  useCorrectRedemptionReferenceMutation,
  usePayRedemptionMutation,
} from '../../store/api/generatedApi';

const fulfilmentSchema = z.object({
  fulfilmentReference: z
    .string()
    .trim()
    .min(3, 'Enter at least 3 characters.')
    .max(200, 'Enter at most 200 characters.'),
});

const PAYMENT_TEXTS = {
  verb: 'Pay',
  message: 'Buy or send the reward first, then record it here.',
  confirmLabel: 'Confirm payment',
  successMessage: 'Marked as paid',
};

const CORRECTION_TEXTS = {
  verb: 'Correct',
  message: "This replaces what the player sees, and we'll let them know.",
  confirmLabel: 'Save correction',
  successMessage: 'Correction saved',
};

interface ReferenceSheetProps {
  redemption: RedemptionQueueItem;
  onClose(): void;
}

/** Marks an approved redemption as paid, or corrects the reference of a paid one. */
export function ReferenceSheet({ redemption, onClose }: ReferenceSheetProps) {
  const { id, type, state, destination } = redemption;
  const { destinationLabel, referenceLabel } = REWARD_TYPES[type];
  const { announceSuccess } = useToasts();
  const payment = usePayRedemptionMutation();
  const correction = useCorrectRedemptionReferenceMutation();
  const [saveReference, request] = state === 'paid' ? correction : payment;
  const texts = state === 'paid' ? CORRECTION_TEXTS : PAYMENT_TEXTS;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(fulfilmentSchema),
    defaultValues: { fulfilmentReference: '' },
  });

  const submitForm = handleSubmit(async redemptionFulfilment => {
    const { error } = await saveReference({ id, redemptionFulfilment });
    if (!error) {
      announceSuccess(texts.successMessage);
      onClose();
    }
  });

  return (
    <ConfirmSheet
      title={`${texts.verb} this ${formatRewardTitle(redemption)}`}
      message={texts.message}
      confirmLabel={texts.confirmLabel}
      request={request}
      onConfirm={submitForm}
      onClose={onClose}
    >
      {destination !== null && <CopyableValueCard label={destinationLabel} value={destination} />}
      <FormField
        control={control}
        name="fulfilmentReference"
        label={referenceLabel}
        hint={`The player sees this in the app${type === 'giftCard' ? ' and by e-mail' : ''}.`}
        icon={KeyRound}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
