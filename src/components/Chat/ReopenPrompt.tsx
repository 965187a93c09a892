import { useToasts } from '../../hooks/useToasts';
import { SubmitButton } from '../Button/SubmitButton';
import { Typography } from '../Text/Typography';
import type { StateMutation } from './threadMutations';

interface ReopenPromptProps {
  ticketId: string;
  mutation: StateMutation;
  hasDraft: boolean;
}

export function ReopenPrompt({ ticketId, mutation, hasDraft }: ReopenPromptProps) {
  const [reopenTicket, { isLoading, error }] = mutation;
  const { announceSuccess } = useToasts();

  async function submitReopening(): Promise<void> {
    const result = await reopenTicket({ id: ticketId });
    if (!result.error) {
      announceSuccess('Ticket reopened');
    }
  }

  return (
    <>
      <Typography color="contentMuted" className="text-center">
        {hasDraft
          ? 'This ticket was closed. Reopen it to send what you typed.'
          : 'This ticket is closed. Reopen it to reply.'}
      </Typography>
      <SubmitButton
        label="Reopen ticket"
        variant="outline"
        isBusy={isLoading}
        error={error}
        onPress={submitReopening}
      />
    </>
  );
}
