import { useState } from 'react';
import { View } from 'react-native';

import { useToasts } from '../../hooks/useToasts';
import type { Role, TicketSummary } from '../../store/api/generatedApi';
import { LinkButton } from '../Button/LinkButton';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Typography } from '../Text/Typography';
import type { StateMutation } from './threadMutations';

const CONFIRMATION_MESSAGES: Record<Role, string> = {
  player: 'You can reopen it if you need more help.',
  operator: 'The player is notified, and can reopen it.',
};

interface ClosePromptProps {
  ticket: TicketSummary;
  viewerRole: Role;
  mutation: StateMutation;
}

export function ClosePrompt({ ticket, viewerRole, mutation }: ClosePromptProps) {
  const [closeTicket, request] = mutation;
  const { announceSuccess } = useToasts();
  const [isConfirming, setIsConfirming] = useState(false);

  function dismissSheet(): void {
    setIsConfirming(false);
    request.reset();
  }

  async function confirmClose(): Promise<void> {
    const { error } = await closeTicket({ id: ticket.id });
    if (!error) {
      dismissSheet();
      announceSuccess('Ticket closed');
    }
  }

  return (
    <View className="pt-3">
      {viewerRole === 'player' && ticket.state === 'open' && (
        <Typography color="contentMuted" className="pt-2 text-center">
          We've got it. Our answer will appear here.
        </Typography>
      )}
      <LinkButton prompt="All sorted?" label="Close ticket" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Close this ticket?"
          message={CONFIRMATION_MESSAGES[viewerRole]}
          confirmLabel="Yes, close it"
          cancelLabel="Keep it open"
          request={request}
          onConfirm={confirmClose}
          onClose={dismissSheet}
        />
      )}
    </View>
  );
}
