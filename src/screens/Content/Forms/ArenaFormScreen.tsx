import { zodResolver } from '@hookform/resolvers/zod';
import { millisecondsInWeek } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ArenaCard } from '../../../components/Card/ArenaCard';
import { Skeleton } from '../../../components/Feedback/Skeleton';
import { FormField } from '../../../components/Input/FormField';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useServerTimeGetter } from '../../../hooks/useServerClock';
import {
  useCreateArenaMutation,
  useGetServiceInfoQuery,
  useUpdateArenaMutation,
  useUpdateArenaSeriesMutation,
} from '../../../store/api/generatedApi';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { createIntegerSchema, createNameSchema, repeatSchema } from '../Fields/contentSchemas';
import { DateField } from '../Fields/DateField';
import { FieldRow } from '../Fields/FieldRow';
import { NumberField } from '../Fields/NumberField';
import { RepeatField } from '../Fields/RepeatField';
import { createWindow, getUtcDay, serializeWeek } from '../schedule';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentFormLayout } from './ContentFormLayout';
import { useDraft } from './useDraft';

const arenaSchema = z.object({
  name: createNameSchema(),
  teamSize: createIntegerSchema(1, 50),
  weekStart: z.string(),
  repeat: repeatSchema,
});

const TEAMS_RESTRICTION = 'Teams have formed, so the week is fixed and every team must still fit.';

export function ArenaFormScreen({ route: { params } }: ContentScreenProps<'ArenaForm'>) {
  const { mode, record } = params;
  const getServerTime = useServerTimeGetter();
  const sendIdempotently = useIdempotentRequest('createArena');
  const [createArena] = useCreateArenaMutation();
  const [updateArena] = useUpdateArenaMutation();
  const [updateSeries] = useUpdateArenaSeriesMutation();
  const { data: serviceInfo } = useGetServiceInfoQuery();
  const form = useForm({
    resolver: zodResolver(arenaSchema),
    defaultValues: {
      name: record?.name ?? '',
      teamSize: String(record?.teamSize ?? 5),
      weekStart:
        mode === 'create' ? serializeWeek(parseISO(getUtcDay(getServerTime()))) : record.weekStart,
      repeat: null,
    },
  });
  const { control } = form;
  const draft = useDraft(control);
  const previewArena = serviceInfo && {
    name: draft.name || 'Your arena',
    endsAt: createWindow(Date.parse(draft.weekStart), millisecondsInWeek).closesAt,
    rewardXp: serviceInfo.earningRules.weeklyTeamRewardXp,
  };

  function saveArena({ repeat, ...arenaRequest }: z.output<typeof arenaSchema>): PendingRequest {
    switch (params.mode) {
      case 'create':
        return sendIdempotently(header =>
          createArena({ ...header, newArenaRequest: { ...arenaRequest, repeat } }),
        );
      case 'edit':
        return updateArena({ id: params.record.id, arenaRequest });
      case 'editSeries':
        return updateSeries({ id: params.seriesId, arenaRequest });
    }
  }

  return (
    <ContentFormLayout
      kind={CONTENT_KINDS.arena}
      mode={mode}
      form={form}
      preview={previewArena ? <ArenaCard arena={previewArena} /> : <Skeleton height={140} />}
      editRestriction={record?.teamCount ? TEAMS_RESTRICTION : undefined}
      onSave={saveArena}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        icon={PencilLine}
        placeholder="Crystal Cup"
      />
      <FieldRow>
        <NumberField control={control} name="teamSize" label="Players per team" />
      </FieldRow>
      {mode !== 'editSeries' && (
        <DateField
          control={control}
          name="weekStart"
          label="Week"
          precision="week"
          hint="Pick any day of it. Weeks start on Monday at 00:00 UTC."
        />
      )}
      {mode === 'create' && <RepeatField canRepeatDaily={false} />}
    </ContentFormLayout>
  );
}
