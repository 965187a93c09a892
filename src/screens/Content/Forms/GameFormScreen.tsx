import { zodResolver } from '@hookform/resolvers/zod';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { GameCard } from '../../../components/Card/GameCard';
import { FormField } from '../../../components/Input/FormField';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useCreateGameMutation, useUpdateGameMutation } from '../../../store/api/generatedApi';
import { parseInteger } from '../../../utils/parseInteger';
import { CONTENT_KINDS } from '../contentKinds';
import type { ContentScreenProps } from '../contentStack';
import { ActiveField } from '../Fields/ActiveField';
import { createIntegerSchema, createNameSchema } from '../Fields/contentSchemas';
import { FieldRow } from '../Fields/FieldRow';
import { NumberField } from '../Fields/NumberField';
import type { PendingRequest } from '../useTrackedRequest';
import { ContentFormLayout } from './ContentFormLayout';
import { HalfWidthPreview } from './HalfWidthPreview';
import { useDraft } from './useDraft';

const urlSchema = z
  .string()
  .trim()
  .regex(/^(https:\/\/\S+|\/\w\S*)$/i, 'Start with https://, or with / for a path on our server.');

const gameSchema = z.object({
  title: createNameSchema(),
  url: urlSchema,
  coverUrl: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(urlSchema.nullable()),
  xpPerMinute: createIntegerSchema(1, 1_000),
  dailyXpCap: createIntegerSchema(1, 100_000),
  active: z.boolean(),
});

const URL_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;

export function GameFormScreen({ route }: ContentScreenProps<'GameForm'>) {
  const { mode, record } = route.params;
  const sendIdempotently = useIdempotentRequest('createGame');
  const [createGame] = useCreateGameMutation();
  const [updateGame] = useUpdateGameMutation();
  const form = useForm({
    resolver: zodResolver(gameSchema),
    defaultValues: {
      title: record?.title ?? '',
      url: record?.url ?? '',
      coverUrl: record?.coverUrl ?? '',
      xpPerMinute: String(record?.xpPerMinute ?? 5),
      dailyXpCap: String(record?.dailyXpCap ?? 50),
      active: record?.active ?? true,
    },
  });
  const { control } = form;
  const draft = useDraft(control);
  const previewGame = {
    title: draft.title || 'Your game',
    coverUrl: urlSchema.safeParse(draft.coverUrl).data ?? null,
    xpPerMinute: parseInteger(draft.xpPerMinute) ?? 0,
    dailyXpCap: parseInteger(draft.dailyXpCap) || 1,
    xpEarnedToday: 0,
  };

  function saveGame(gameInput: z.output<typeof gameSchema>): PendingRequest {
    return mode === 'edit'
      ? updateGame({ id: record.id, gameInput })
      : sendIdempotently(header => createGame({ ...header, gameInput }));
  }

  return (
    <ContentFormLayout
      kind={CONTENT_KINDS.game}
      mode={mode}
      form={form}
      preview={
        <HalfWidthPreview>
          <GameCard game={previewGame} />
        </HalfWidthPreview>
      }
      onSave={saveGame}
    >
      <FormField
        control={control}
        name="title"
        label="Name"
        icon={PencilLine}
        placeholder="Gem Merge"
      />
      <FieldRow>
        <NumberField control={control} name="xpPerMinute" label="XP per minute" currency="xp" />
        <NumberField control={control} name="dailyXpCap" label="Daily cap" currency="xp" />
      </FieldRow>
      <FormField control={control} name="url" label="Game address" icon={Link} {...URL_PROPS} />
      <FormField
        control={control}
        name="coverUrl"
        label="Cover address"
        icon={ImageIcon}
        hint="Optional. Without one, the game gets the default cover."
        {...URL_PROPS}
      />
      <ActiveField />
    </ContentFormLayout>
  );
}
