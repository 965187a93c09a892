import type { RedemptionState } from '../../store/api/generatedApi';
import { Badge, type BadgeTone } from './Badge';

const STATE_BADGES: Record<RedemptionState, { label: string; tone: BadgeTone }> = {
  pending: { label: 'Pending', tone: 'reward' },
  approved: { label: 'Approved', tone: 'brand' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

interface RedemptionStateBadgeProps {
  state: RedemptionState;
}

export function RedemptionStateBadge({ state }: RedemptionStateBadgeProps) {
  const { label, tone } = STATE_BADGES[state];
  return <Badge tone={tone}>{label}</Badge>;
}
