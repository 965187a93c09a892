import { zodResolver } from '@hookform/resolvers/zod';
import { millisecondsInHour } from 'date-fns/constants';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DropCard } from '../../../components/Card/DropCard';
import { ChoiceField } from '../../../components/Input/ChoiceField';
import { CURRENCY_OPTIONS } from '../../../components/Input/currencyOptions';
import { FormField } from '../../../components/Input/FormField';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useServerTimeGetter } from '../../../hooks/useServerClock';
import {
  useCreateDropMutation,
  useUpdateDropMutation,
  useUpdateDropSeriesMutation,
} from '../../../store/api/generatedApi';
import { parseInteger } from '../../../utils/parseInteger';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { createIntegerSchema, createNameSchema, windowSchema } from '../Fields/contentSchemas';
import { FieldRow } from '../Fields/FieldRow';
import { NumberField } from '../Fields/NumberField';
import { WindowFields } from '../Fields/WindowFields';
import { getInitialWindow } from '../schedule';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentFormLayout } from './ContentFormLayout';
import { useDraft } from './useDraft';
import { usePreviewDeadline } from './usePreviewDeadline';

const dropSchema = windowSchema.safeExtend({
  title: createNameSchema(),
  currency: z.enum(['xp', 'ticket']),
  amount: createIntegerSchema(1, 100_000),
  quantity: createIntegerSchema(1, 10_000_000),
});

const GRABBED_RESTRICTION =
  'Players have grabbed this drop, so its reward and opening time are fixed.';

export function DropFormScreen({ route: { params } }: ContentScreenProps<'DropForm'>) {
  const { mode, record } = params;
  const getServerTime = useServerTimeGetter();
  const sendIdempotently = useIdempotentRequest('createDrop');
  const [createDrop] = useCreateDropMutation();
  const [updateDrop] = useUpdateDropMutation();
  const [updateSeries] = useUpdateDropSeriesMutation();
  const form = useForm({
    resolver: zodResolver(dropSchema),
    defaultValues: {
      title: record?.title ?? '',
      currency: record?.currency ?? 'xp',
      amount: String(record?.amount ?? 25),
      quantity: String(record?.quantity ?? 100),
      ...getInitialWindow(params, getServerTime(), millisecondsInHour),
      repeat: null,
    },
  });
  const { control } = form;
  const draft = useDraft(control);
  const closesAt = usePreviewDeadline(draft);
  const quantity = parseInteger(draft.quantity) || 1;
  const grabCount = mode === 'edit' ? record.quantity - record.remaining : 0;
  const previewDrop = {
    ...draft,
    closesAt,
    title: draft.title || 'Your drop',
    amount: parseInteger(draft.amount) ?? 0,
    quantity,
    remaining: Math.max(0, quantity - grabCount),
  };

  function saveDrop({ repeat, ...dropRequest }: z.output<typeof dropSchema>): PendingRequest {
    switch (params.mode) {
      case 'create':
        return sendIdempotently(header =>
          createDrop({ ...header, newDropRequest: { ...dropRequest, repeat } }),
        );
      case 'edit':
        return updateDrop({ id: params.record.id, dropRequest });
      case 'editSeries':
        return updateSeries({ id: params.seriesId, dropRequest });
    }
  }

  return (
    <ContentFormLayout
      kind={CONTENT_KINDS.drop}
      mode={mode}
      form={form}
      preview={<DropCard drop={previewDrop} />}
      editRestriction={grabCount > 0 ? GRABBED_RESTRICTION : undefined}
      onSave={saveDrop}
    >
      <FormField
        control={control}
        name="title"
        label="Name"
        icon={PencilLine}
        placeholder="Evening drop"
      />
      <ChoiceField control={control} name="currency" label="Pays in" options={CURRENCY_OPTIONS} />
      <FieldRow>
        <NumberField
          control={control}
          name="amount"
          label="Each player gets"
          currency={draft.currency}
        />
        <NumberField control={control} name="quantity" label="Number of players" />
      </FieldRow>
      <WindowFields mode={mode} />
    </ContentFormLayout>
  );
}
