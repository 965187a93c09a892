import { OFFLINE_LOCK_REASON } from '../../hooks/useActionLock';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { getFailureMessage } from '../../store/api/failureMessages';
import { hasFailureCode, isRetryableFailure } from '../../store/api/failures';
import { cacheSentMessage } from '../../store/api/supportPages';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { ticketMessageSchema } from '../../utils/fieldSchemas';
import { LinkButton } from '../Button/LinkButton';
import { Notice } from '../Feedback/Notice';
import { TextField } from '../Input/TextField';
import { SendButton } from './SendButton';
import type { ReplyMutation } from './threadMutations';

/** Grows from one line to about five, then scrolls. */
const INPUT_STYLE = { minHeight: 54, maxHeight: 132 };

interface ReplyBoxProps {
  ticketId: string;
  mutation: ReplyMutation;
  draft: string;
  onChangeDraft(draft: string): void;
  onSent(sentDraft: string): void;
}

export function ReplyBox({ ticketId, mutation, draft, onChangeDraft, onSent }: ReplyBoxProps) {
  const [sendReply, { isLoading, error }] = mutation;
  const sendIdempotently = useIdempotentRequest(`ticketReply:${ticketId}`);
  const dispatch = useStoreDispatch();
  const isOnline = useStoreSelector(selectIsOnline);
  const draftError = ticketMessageSchema.safeParse(draft).error?.issues[0]?.message;
  const canSend = isOnline && draft.trim() !== '' && draftError === undefined;

  async function submitDraft(): Promise<void> {
    const { data: message } = await sendIdempotently(header =>
      sendReply({ ...header, id: ticketId, replyRequest: { body: draft } }),
    );
    if (message) {
      dispatch(cacheSentMessage(message));
      onSent(draft);
    }
  }

  // A closed ticket has no reply box, so this refusal is from before the ticket was reopened.
  const isErrorStale = hasFailureCode(error, 'ticket_closed');
  const retryButton = isRetryableFailure(error) && (
    <LinkButton label="Try again" className="-my-2" isDisabled={!canSend} onPress={submitDraft} />
  );
  return (
    <>
      {error && !isErrorStale && (
        <Notice tone="danger" message={getFailureMessage(error)} action={retryButton} />
      )}
      <TextField
        label="Your reply"
        placeholder="Write a message"
        multiline
        value={draft}
        error={draftError}
        hint={isOnline ? undefined : OFFLINE_LOCK_REASON}
        style={INPUT_STYLE}
        trailing={<SendButton isBusy={isLoading} isDisabled={!canSend} onPress={submitDraft} />}
        onChangeText={onChangeDraft}
      />
    </>
  );
}
