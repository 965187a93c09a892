import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '../../components/Input/FormField';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useToasts } from '../../hooks/useToasts';
import { getFailureMessage } from '../../store/api/failureMessages';
import { hasFailureCode } from '../../store/api/failures';
import { useCreateTeamMutation } from '../../store/api/generatedApi';
import { NICKNAME_REFUSAL_MESSAGE, nicknameSchema } from '../../utils/fieldSchemas';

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
  const isNameRefused = hasFailureCode(error, 'team_name_taken', 'validation_failed');

  const submitForm = handleSubmit(async ({ name }) => {
    const result = await sendIdempotently(header =>
      createTeam({ ...header, teamRequest: { arenaId, name } }),
    );
    if (!result.error) {
      announceSuccess(`You created ${result.data.name}`);
      onClose();
      navigation.popTo('Tabs', { screen: 'Arena' });
    } else if (hasFailureCode(result.error, 'team_name_taken')) {
      setError('name', { message: getFailureMessage(result.error) });
    } else if (hasFailureCode(result.error, 'validation_failed')) {
      setError('name', { message: NICKNAME_REFUSAL_MESSAGE });
    }
  });

  return (
    <ConfirmSheet
      title="Create a team"
      message="You'll be its first member. This is final: you can't leave or switch teams this week."
      confirmLabel="Create team"
      request={{ isLoading, error: isNameRefused ? undefined : error }}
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
