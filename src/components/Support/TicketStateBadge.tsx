import type { TicketState } from '../../store/api/generatedApi';
import { Badge, type BadgeTone } from '../Feedback/Badge';

const STATE_BADGES: Record<TicketState, { label: string; tone: BadgeTone }> = {
  open: { label: 'Open', tone: 'reward' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

interface TicketStateBadgeProps {
  state: TicketState;
}

export function TicketStateBadge({ state }: TicketStateBadgeProps) {
  const { label, tone } = STATE_BADGES[state];
  return <Badge tone={tone}>{label}</Badge>;
}
