import { zodResolver } from '@hookform/resolvers/zod';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '../../../components/Card/Card';
import { ChoiceField } from '../../../components/Input/ChoiceField';
import { FormField } from '../../../components/Input/FormField';
import { TaskRow } from '../../../components/List/TaskRow';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useServerTimeGetter } from '../../../hooks/useServerClock';
import {
  type TaskKind,
  useCreateTaskMutation,
  useUpdateTaskMutation,
  useUpdateTaskSeriesMutation,
} from '../../../store/api/generatedApi';
import { parseInteger } from '../../../utils/parseInteger';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import {
  createIntegerSchema,
  createNameSchema,
  createOptionalIntegerSchema,
  repeatSchema,
} from '../Fields/contentSchemas';
import { DateField } from '../Fields/DateField';
import { FieldRow } from '../Fields/FieldRow';
import { NumberField } from '../Fields/NumberField';
import { RepeatField } from '../Fields/RepeatField';
import { getUtcDay } from '../schedule';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentFormLayout } from './ContentFormLayout';
import { useDraft } from './useDraft';

const TASK_KINDS: Record<TaskKind, { label: string; targetLabel: string; maxTarget: number }> = {
  playMinutes: { label: 'Play', targetLabel: 'Minutes to play', maxTarget: 600 },
  mineOnce: { label: 'Mine', targetLabel: 'Mining runs to start', maxTarget: 3 },
  enterDraw: { label: 'Enter a draw', targetLabel: 'Entries to make', maxTarget: 20 },
  share: { label: 'Share', targetLabel: 'Times to share', maxTarget: 20 },
};

const taskSchema = z
  .object({
    title: createNameSchema(),
    kind: z.enum(['playMinutes', 'mineOnce', 'enterDraw', 'share']),
    target: createIntegerSchema(1, TASK_KINDS.playMinutes.maxTarget),
    xpReward: createIntegerSchema(1, 10_000),
    ticketReward: createOptionalIntegerSchema(100),
    date: z.string(),
    repeat: repeatSchema,
  })
  .superRefine(({ kind, target }, context) => {
    const { maxTarget } = TASK_KINDS[kind];
    if (target > maxTarget) {
      const message = `Enter at most ${maxTarget}, so that it fits in a day.`;
      context.addIssue({ code: 'custom', path: ['target'], message });
    }
  });

const KIND_OPTIONS = taskSchema.shape.kind.options.map(value => ({
  value,
  label: TASK_KINDS[value].label,
}));

const LIVE_RESTRICTION = 'This task is live, so it can only get easier or pay more.';

export function TaskFormScreen({ route: { params } }: ContentScreenProps<'TaskForm'>) {
  const { mode, record } = params;
  const getServerTime = useServerTimeGetter();
  const sendIdempotently = useIdempotentRequest('createTask');
  const [createTask] = useCreateTaskMutation();
  const [updateTask] = useUpdateTaskMutation();
  const [updateSeries] = useUpdateTaskSeriesMutation();
  const form = useForm({
    resolver: zodResolver(taskSchema),
    defaultValues: {
      title: record?.title ?? '',
      kind: record?.kind ?? 'playMinutes',
      target: String(record?.target ?? 1),
      xpReward: String(record?.xpReward ?? 20),
      ticketReward: String(record?.ticketReward || ''),
      date: mode === 'create' ? getUtcDay(getServerTime()) : record.date,
      repeat: null,
    },
  });
  const { control } = form;
  const draft = useDraft(control);
  const isDailySeries = mode === 'editSeries' && record.series?.frequency === 'daily';
  const previewTask = {
    title: draft.title || 'Your task',
    kind: draft.kind,
    target: parseInteger(draft.target) || 1,
    xpReward: parseInteger(draft.xpReward) ?? 0,
    ticketReward: parseInteger(draft.ticketReward) ?? 0,
    progress: 0,
    claimed: false,
  };

  function saveTask({ repeat, ...taskRequest }: z.output<typeof taskSchema>): PendingRequest {
    switch (params.mode) {
      case 'create':
        return sendIdempotently(header =>
          createTask({ ...header, newTaskRequest: { ...taskRequest, repeat } }),
        );
      case 'edit':
        return updateTask({ id: params.record.id, taskRequest });
      case 'editSeries':
        return updateSeries({ id: params.seriesId, taskRequest });
    }
  }

  return (
    <ContentFormLayout
      kind={CONTENT_KINDS.task}
      mode={mode}
      form={form}
      preview={
        <Card className="px-3.5 py-2">
          <TaskRow task={previewTask} />
        </Card>
      }
      editRestriction={record?.status === 'live' ? LIVE_RESTRICTION : undefined}
      onSave={saveTask}
    >
      <FormField
        control={control}
        name="title"
        label="Name"
        icon={PencilLine}
        placeholder="Play 10 minutes"
      />
      <ChoiceField control={control} name="kind" label="Goal" options={KIND_OPTIONS} />
      <FieldRow>
        <NumberField control={control} name="target" label={TASK_KINDS[draft.kind].targetLabel} />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="xpReward" label="XP reward" currency="xp" />
        <NumberField
          control={control}
          name="ticketReward"
          label="Ticket reward"
          currency="ticket"
          placeholder="None"
        />
      </FieldRow>
      {!isDailySeries && (
        <DateField
          control={control}
          name="date"
          label="Day"
          precision="day"
          hint="A task runs from midnight to midnight UTC."
        />
      )}
      {mode === 'create' && <RepeatField />}
    </ContentFormLayout>
  );
}
