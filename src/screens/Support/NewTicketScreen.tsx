import { zodResolver } from '@hookform/resolvers/zod';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { LinkButton } from '../../components/Button/LinkButton';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { Notice } from '../../components/Feedback/Notice';
import { ChoiceField } from '../../components/Input/ChoiceField';
import { FieldFrame } from '../../components/Input/FieldFrame';
import { FormField } from '../../components/Input/FormField';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { DiscardGuard } from '../../components/Sheet/DiscardGuard';
import { TICKET_CATEGORIES } from '../../components/Support/ticketCategories';
import { useAccount } from '../../hooks/useHome';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useToasts } from '../../hooks/useToasts';
import { hasFailureCode } from '../../store/api/failures';
import { useCreateTicketMutation } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { ticketMessageSchema } from '../../utils/fieldSchemas';
import { AttachedRecord } from './AttachedRecord';
import { getTicketTemplate } from './ticketTemplates';

const ticketSchema = z.object({
  category: z.enum(['rewards', 'redemption', 'account', 'other']),
  subject: z
    .string()
    .trim()
    .min(5, 'Write a subject of at least 5 characters.')
    .max(80, 'Use at most 80 characters.'),
  body: ticketMessageSchema.min(10, 'Tell us a little more: at least 10 characters.'),
});

const CATEGORY_OPTIONS = ticketSchema.shape.category.options.map(value => ({
  value,
  label: TICKET_CATEGORIES[value].label,
}));

export function NewTicketScreen({ navigation, route }: PlayerScreenProps<'NewTicket'>) {
  const { ledgerEntryId, redemptionId, isAppeal } = route.params ?? {};
  const template = getTicketTemplate(route.params);
  const { suspensionReason } = useAccount();
  const { announceSuccess } = useToasts();
  const [createTicket, { isLoading, error }] = useCreateTicketMutation();
  const sendIdempotently = useIdempotentRequest('createTicket');
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(ticketSchema),
    defaultValues: { category: template.category, subject: template.subject, body: '' },
  });
  const hasTypedText = Boolean(formState.dirtyFields.subject || formState.dirtyFields.body);

  const submitForm = handleSubmit(async values => {
    const ticketRequest = { ...values, ledgerEntryId, redemptionId };
    const result = await sendIdempotently(header => createTicket({ ...header, ticketRequest }));
    if (!result.error) {
      announceSuccess('Ticket sent');
      navigation.replace('TicketThread', { ticketId: result.data.id });
    }
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={template.title} />}
      footer={
        <>
          <SubmitButton label="Send ticket" isBusy={isLoading} error={error} onPress={submitForm} />
          {hasFailureCode(error, 'ticket_limit_reached') && (
            <LinkButton
              label="See your tickets"
              onPress={() => navigation.push('SupportTickets')}
            />
          )}
        </>
      }
    >
      {isAppeal && suspensionReason !== null && (
        <FieldFrame label="Why your account was suspended">
          <Notice icon={ShieldAlert} message={suspensionReason} />
        </FieldFrame>
      )}
      <AttachedRecord ledgerEntryId={ledgerEntryId} redemptionId={redemptionId} />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <FormField
        control={control}
        name="subject"
        label="Subject"
        icon={PencilLine}
        placeholder="In a few words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormField
        control={control}
        name="body"
        label="Message"
        icon={MessageSquareText}
        placeholder={template.bodyPlaceholder}
        hint="Never send us your password or a gift code."
        multiline
      />
      <DiscardGuard hasUnsavedInput={hasTypedText} />
    </ScrollScreen>
  );
}
