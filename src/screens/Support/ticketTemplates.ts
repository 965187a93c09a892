import type { TicketCategory } from '../../store/api/generatedApi';
import type { PlayerStackParams } from '../../types/playerStack';

interface TicketTemplate {
  title: string;
  category: TicketCategory;
  subject: string;
  bodyPlaceholder: string;
}

/** Prefills the form for the screen that it was opened from. */
export function getTicketTemplate(params: PlayerStackParams['NewTicket']): TicketTemplate {
  if (params?.isAppeal) {
    return {
      title: 'Appeal',
      category: 'account',
      subject: 'Suspension appeal',
      bodyPlaceholder: 'Tell us why you think this is a mistake.',
    };
  }
  if (params?.redemptionId) {
    return {
      title: 'Get help',
      category: 'redemption',
      subject: 'Help with my reward',
      bodyPlaceholder: 'What went wrong with this reward?',
    };
  }
  if (params?.ledgerEntryId) {
    return {
      title: 'Get help',
      category: 'rewards',
      subject: 'Help with my balance',
      bodyPlaceholder: 'What did you expect to see?',
    };
  }
  return {
    title: 'New ticket',
    category: 'rewards',
    subject: '',
    bodyPlaceholder: 'What happened, and when?',
  };
}
