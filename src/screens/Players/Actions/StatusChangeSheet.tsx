import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '../../../components/Input/FormField';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useToasts } from '../../../hooks/useToasts';
import {
  type PlayerDetail,
  useRestorePlayerMutation,
  useSuspendPlayerMutation,
} from '../../../store/api/generatedApi';
import { reasonSchema } from '../../../utils/fieldSchemas';

const statusChangeSchema = z.object({ reason: reasonSchema });

const TEXTS = {
  suspend: {
    verb: 'Suspend',
    message:
      "They can't earn, enter or redeem until restored. They read your reason and can appeal.",
    placeholder: 'Say which rule was broken.',
    successMessage: 'Player suspended',
  },
  restore: {
    verb: 'Restore',
    message: 'They can earn and redeem again straight away. Only operators read your reason.',
    placeholder: 'Say why the suspension is over.',
    successMessage: 'Player restored',
  },
};

export type StatusAction = keyof typeof TEXTS;

interface StatusChangeSheetProps {
  action: StatusAction;
  player: PlayerDetail;
  onClose(): void;
}

export function StatusChangeSheet({ action, player, onClose }: StatusChangeSheetProps) {
  const { verb, message, placeholder, successMessage } = TEXTS[action];
  const { announceSuccess } = useToasts();
  const mutations = { suspend: useSuspendPlayerMutation(), restore: useRestorePlayerMutation() };
  const [changeStatus, request] = mutations[action];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(statusChangeSchema),
    defaultValues: { reason: '' },
  });

  const submitForm = handleSubmit(async statusChangeRequest => {
    const { error } = await changeStatus({ id: player.id, statusChangeRequest });
    if (!error) {
      announceSuccess(successMessage);
      onClose();
    }
  });

  return (
    <ConfirmSheet
      title={`${verb} ${player.displayName}?`}
      message={message}
      confirmLabel={`${verb} account`}
      isDestructive={action === 'suspend'}
      request={request}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reason"
        label="Reason"
        placeholder={placeholder}
        multiline
      />
    </ConfirmSheet>
  );
}
