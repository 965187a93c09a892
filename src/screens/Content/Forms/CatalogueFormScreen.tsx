import { zodResolver } from '@hookform/resolvers/zod';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { RewardCard } from '../../../components/Card/RewardCard';
import { REWARD_TYPES } from '../../../components/Card/rewardTypes';
import { ChoiceField } from '../../../components/Input/ChoiceField';
import { FormField } from '../../../components/Input/FormField';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import {
  type RewardInput,
  useCreateCatalogueItemMutation,
  useGetServiceInfoQuery,
  useUpdateCatalogueItemMutation,
} from '../../../store/api/generatedApi';
import type { Money } from '../../../utils/formatMoney';
import { formatXp } from '../../../utils/formatNumbers';
import { parseInteger } from '../../../utils/parseInteger';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { ActiveField } from '../Fields/ActiveField';
import { createIntegerSchema, createNameSchema } from '../Fields/contentSchemas';
import { FieldRow } from '../Fields/FieldRow';
import { NumberField } from '../Fields/NumberField';
import { formatMoneyInput, parseMoney } from '../Fields/parseMoney';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentFormLayout } from './ContentFormLayout';
import { HalfWidthPreview } from './HalfWidthPreview';
import { useDraft } from './useDraft';

const DEFAULT_CURRENCY = 'USD';
const MAX_VALUE_CENTS = 999_999_999;

const typeSchema = z.enum(['giftCard', 'topUp', 'payment']);
const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a code like USD.');

const moneySchema = z
  .object({ value: z.string(), currency: currencySchema })
  .transform(({ value, currency }, context): Money => {
    const { valueCents, error } = parseMoney(value, currency);
    if (valueCents && valueCents <= MAX_VALUE_CENTS) {
      return { valueCents, currency };
    }
    const rangeMessage = valueCents === 0 ? 'Enter more than 0.' : 'Enter a smaller amount.';
    context.addIssue({ code: 'custom', path: ['value'], message: error ?? rangeMessage });
    return z.NEVER;
  });

function createRewardSchema(minimumXpCost = 1) {
  return z
    .object({
      type: typeSchema,
      name: createNameSchema(40),
      xpCost: createIntegerSchema(minimumXpCost, 9_999_999),
      active: z.boolean(),
    })
    .and(moneySchema);
}

const TYPE_OPTIONS = typeSchema.options.map(value => ({ value, label: REWARD_TYPES[value].label }));

export function CatalogueFormScreen({ route }: ContentScreenProps<'CatalogueForm'>) {
  const { mode, record } = route.params;
  const minimumXpCost = useGetServiceInfoQuery().data?.earningRules.redemptionMinimumXp;
  const sendIdempotently = useIdempotentRequest('createCatalogueItem');
  const [createItem] = useCreateCatalogueItemMutation();
  const [updateItem] = useUpdateCatalogueItemMutation();
  const form = useForm({
    resolver: zodResolver(createRewardSchema(minimumXpCost)),
    defaultValues: {
      type: record?.type ?? 'giftCard',
      name: record?.name ?? '',
      value: record ? formatMoneyInput(record) : '',
      currency: record?.currency ?? DEFAULT_CURRENCY,
      xpCost: String(record?.xpCost ?? ''),
      active: record?.active ?? true,
    },
  });
  const { control } = form;
  const draft = useDraft(control);
  const currency = currencySchema.safeParse(draft.currency).data ?? DEFAULT_CURRENCY;
  const previewReward = {
    type: draft.type,
    name: draft.name || REWARD_TYPES[draft.type].label,
    valueCents: parseMoney(draft.value, currency).valueCents ?? 0,
    currency,
    xpCost: parseInteger(draft.xpCost) || minimumXpCost || 1,
  };

  function saveItem(rewardInput: RewardInput): PendingRequest {
    return mode === 'edit'
      ? updateItem({ id: record.id, rewardInput })
      : sendIdempotently(header => createItem({ ...header, rewardInput }));
  }

  return (
    <ContentFormLayout
      kind={CONTENT_KINDS.catalogueItem}
      mode={mode}
      form={form}
      preview={
        <HalfWidthPreview>
          <RewardCard reward={previewReward} xpBalance={previewReward.xpCost} onRedeem={() => {}} />
        </HalfWidthPreview>
      }
      onSave={saveItem}
    >
      <ChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <FormField
        control={control}
        name="name"
        label="Name"
        icon={PencilLine}
        placeholder={REWARD_TYPES[draft.type].label}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="value"
          label="Value"
          inputMode="decimal"
          placeholder={formatMoneyInput({ valueCents: 0, currency })}
        />
        <View className="flex-1">
          <FormField
            control={control}
            name="currency"
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="xpCost"
          label="Cost in XP"
          currency="xp"
          hint={minimumXpCost === undefined ? undefined : `At least ${formatXp(minimumXpCost)}.`}
        />
      </FieldRow>
      <ActiveField />
    </ContentFormLayout>
  );
}
