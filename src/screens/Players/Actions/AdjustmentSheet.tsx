import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';

import { ChipGroup } from '../../../components/Input/ChipGroup';
import { CURRENCY_OPTIONS } from '../../../components/Input/currencyOptions';
import { FormField } from '../../../components/Input/FormField';
import { SegmentedControl } from '../../../components/Input/SegmentedControl';
import { Artwork } from '../../../components/Media/Artwork';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useToasts } from '../../../hooks/useToasts';
import { type PlayerDetail, useAdjustBalanceMutation } from '../../../store/api/generatedApi';
import { formatAmount } from '../../../utils/formatNumbers';
import { amountSchema, createAdjustmentSchema, getBalance } from './adjustmentSchema';

const SIGN_OPTIONS = [
  { value: 1, label: 'Add' },
  { value: -1, label: 'Deduct' },
] as const;

interface AdjustmentSheetProps {
  player: PlayerDetail;
  onClose(): void;
}

export function AdjustmentSheet({ player, onClose }: AdjustmentSheetProps) {
  const { announceSuccess } = useToasts();
  const [adjustBalance, request] = useAdjustBalanceMutation();
  const sendIdempotently = useIdempotentRequest(`adjustBalance:${player.id}`);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAdjustmentSchema(player)),
    defaultValues: { sign: 1 as const, currency: 'xp' as const, amount: '', reason: '' },
  });
  const { value: sign, onChange: setSign } = useController({
    control,
    name: 'sign',
    rules: { deps: 'amount' },
  }).field;
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
    rules: { deps: 'amount' },
  }).field;
  const typedAmount = amountSchema.safeParse(useWatch({ control, name: 'amount' })).data;

  const submitForm = handleSubmit(async ({ amount, reason }) => {
    const adjustmentRequest = { currency, amount: sign * amount, reason };
    const result = await sendIdempotently(header =>
      adjustBalance({ ...header, id: player.id, adjustmentRequest }),
    );
    if (!result.error) {
      announceSuccess(`New balance: ${formatAmount(result.data.balanceAfter, currency)}`);
      onClose();
    }
  });

  return (
    <ConfirmSheet
      title="Adjust balance"
      message={`${player.displayName} reads your reason on the receipt.`}
      confirmLabel={
        typedAmount === undefined
          ? 'Adjust balance'
          : `${sign > 0 ? 'Add' : 'Deduct'} ${formatAmount(typedAmount, currency)}`
      }
      isDestructive={sign < 0}
      request={request}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <SegmentedControl options={SIGN_OPTIONS} value={sign} onChange={setSign} />
      <ChipGroup options={CURRENCY_OPTIONS} value={currency} onChange={setCurrency} />
      <FormField
        control={control}
        name="amount"
        label="Amount"
        hint={`Balance now: ${formatAmount(getBalance(player, currency), currency)}`}
        inputMode="numeric"
        maxLength={12}
        trailing={<Artwork name={currency} size={24} />}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Say what this corrects."
        multiline
      />
    </ConfirmSheet>
  );
}
