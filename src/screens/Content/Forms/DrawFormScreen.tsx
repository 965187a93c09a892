import { zodResolver } from '@hookform/resolvers/zod';
import { millisecondsInDay } from 'date-fns/constants';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { DrawCard } from '../../../components/Card/DrawCard';
import { FormField } from '../../../components/Input/FormField';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useServerTimeGetter } from '../../../hooks/useServerClock';
import {
  useCreateDrawMutation,
  useUpdateDrawMutation,
  useUpdateDrawSeriesMutation,
} from '../../../store/api/generatedApi';
import { parseInteger } from '../../../utils/parseInteger';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import {
  createIntegerSchema,
  createNameSchema,
  createOptionalIntegerSchema,
  windowSchema,
} from '../Fields/contentSchemas';
import { FieldRow } from '../Fields/FieldRow';
import { NumberField } from '../Fields/NumberField';
import { WindowFields } from '../Fields/WindowFields';
import { getInitialWindow } from '../schedule';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentFormLayout } from './ContentFormLayout';
import { useDraft } from './useDraft';
import { usePreviewDeadline } from './usePreviewDeadline';

const drawSchema = windowSchema
  .safeExtend({
    prizeTitle: createNameSchema(),
    prizeXp: createOptionalIntegerSchema(10_000_000),
    prizeTickets: createOptionalIntegerSchema(100_000),
    ticketCost: createIntegerSchema(1, 10_000),
    maxEntriesPerUser: createIntegerSchema(1, 10_000),
  })
  .refine(({ prizeXp, prizeTickets }) => prizeXp > 0 || prizeTickets > 0, {
    path: ['prizeXp'],
    error: 'Offer XP, tickets or both.',
  });

const ENTERED_RESTRICTION =
  'Players have entered, so you can only raise the entry limit. Cancelling refunds their tickets.';

export function DrawFormScreen({ route: { params } }: ContentScreenProps<'DrawForm'>) {
  const { mode, record } = params;
  const getServerTime = useServerTimeGetter();
  const sendIdempotently = useIdempotentRequest('createDraw');
  const [createDraw] = useCreateDrawMutation();
  const [updateDraw] = useUpdateDrawMutation();
  const [updateSeries] = useUpdateDrawSeriesMutation();
  const form = useForm({
    resolver: zodResolver(drawSchema),
    defaultValues: {
      prizeTitle: record?.prizeTitle ?? '',
      prizeXp: record ? String(record.prizeXp ?? '') : '500',
      prizeTickets: String(record?.prizeTickets ?? ''),
      ticketCost: String(record?.ticketCost ?? 1),
      maxEntriesPerUser: String(record?.maxEntriesPerUser ?? 10),
      ...getInitialWindow(params, getServerTime(), millisecondsInDay),
      repeat: null,
    },
  });
  const { control } = form;
  const draft = useDraft(control);
  const closesAt = usePreviewDeadline(draft);
  const totalEntryCount = mode === 'edit' ? record.totalEntryCount : 0;
  const previewDraw = {
    prizeTitle: draft.prizeTitle || 'Your draw',
    prizeXp: parseInteger(draft.prizeXp),
    prizeTickets: parseInteger(draft.prizeTickets),
    ticketCost: parseInteger(draft.ticketCost) ?? 0,
    maxEntriesPerUser: parseInteger(draft.maxEntriesPerUser) ?? 0,
    closesAt,
    ownEntryCount: 0,
    totalEntryCount,
  };

  function saveDraw({ repeat, ...drawRequest }: z.output<typeof drawSchema>): PendingRequest {
    switch (params.mode) {
      case 'create':
        return sendIdempotently(header =>
          createDraw({ ...header, newDrawRequest: { ...drawRequest, repeat } }),
        );
      case 'edit':
        return updateDraw({ id: params.record.id, drawRequest });
      case 'editSeries':
        return updateSeries({ id: params.seriesId, drawRequest });
    }
  }

  return (
    <ContentFormLayout
      kind={CONTENT_KINDS.draw}
      mode={mode}
      form={form}
      preview={<DrawCard draw={previewDraw} />}
      editRestriction={totalEntryCount > 0 ? ENTERED_RESTRICTION : undefined}
      onSave={saveDraw}
    >
      <FormField
        control={control}
        name="prizeTitle"
        label="Name"
        icon={PencilLine}
        placeholder="Weekend jackpot"
      />
      <FieldRow>
        <NumberField
          control={control}
          name="prizeXp"
          label="XP prize"
          currency="xp"
          placeholder="None"
        />
        <NumberField
          control={control}
          name="prizeTickets"
          label="Ticket prize"
          currency="ticket"
          placeholder="None"
        />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="ticketCost" label="Cost per entry" currency="ticket" />
        <NumberField control={control} name="maxEntriesPerUser" label="Entries per player" />
      </FieldRow>
      <WindowFields mode={mode} />
    </ContentFormLayout>
  );
}
