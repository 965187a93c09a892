import { zodResolver } from '@hookform/resolvers/zod';
import Pencil from 'lucide-react-native/icons/pencil';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useToasts } from '../../hooks/useToasts';
import { getNameRefusal } from '../../store/api/failureMessages';
import type { RequestError } from '../../store/api/failures';
import type { RequestState } from '../../store/api/queryState';
import { nicknameSchema } from '../../utils/fieldSchemas';
import { FormField } from '../Input/FormField';
import { ConfirmSheet } from './ConfirmSheet';

const renameSchema = z.object({ name: nicknameSchema });

interface RenameSheetProps {
  currentName: string;
  /** The state of the mutation that `sendName` sends. */
  request: RequestState;
  sendName(name: string): Promise<{ error?: RequestError }>;
  onClose(): void;
}

export function RenameSheet({ currentName, request, sendName, onClose }: RenameSheetProps) {
  const { announceSuccess } = useToasts();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: '' },
  });

  const submitForm = handleSubmit(async ({ name }) => {
    const { error } = await sendName(name);
    const message = getNameRefusal(error);
    if (message !== undefined) {
      setError('name', { message });
    } else if (!error) {
      announceSuccess(`Renamed to ${name}`);
      onClose();
    }
  });

  return (
    <ConfirmSheet
      title={`Rename ${currentName}`}
      message="The new name replaces this one everywhere, past leaderboards included."
      confirmLabel="Save name"
      request={getNameRefusal(request.error) ? { isLoading: request.isLoading } : request}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="New name"
        hint="3 to 20 characters."
        icon={Pencil}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
