import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '../../components/Input/FormField';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useToasts } from '../../hooks/useToasts';
import { getNameRefusal } from '../../store/api/failureMessages';
import { useCreateTeamMutation } from '../../store/api/generatedApi';
import { nicknameSchema } from '../../utils/fieldSchemas';

const teamSchema = z.object({ name: nicknameSchema });

interface CreateTeamSheetProps {
  arenaId: string;
  onClose(): void;
}

export function CreateTeamSheet({ arenaId, onClose }: CreateTeamSheetProps) {
  const navigation = usePlayerNavigation();
  const { announceSuccess } = useToasts();
  const [createTeam, { isLoading, error }] = useCreateTeamMutation();
  const sendIdempotently = useIdempotentRequest(`createTeam:${arenaId}`);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: '' },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const result = await sendIdempotently(header =>
      createTeam({ ...header, teamRequest: { arenaId, name } }),
    );
    const nameRefusal = getNameRefusal(result.error);
    if (nameRefusal !== undefined) {
      setError('name', { message: nameRefusal });
    } else if (!result.error) {
      announceSuccess(`You created ${result.data.name}`);
      onClose();
      navigation.popTo('Tabs', { screen: 'Arena' });
    }
  });

  return (
    <ConfirmSheet
      title="Create a team"
      message="You'll be its first member. This is final: you can't leave or switch teams this week."
      confirmLabel="Create team"
      request={{ isLoading, error: getNameRefusal(error) ? undefined : error }}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Team name"
        hint="3 to 20 characters. Every player can see it."
        icon={Users}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
