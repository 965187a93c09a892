import type { MessageKind } from '../../store/notifications/messageKinds';
import { STREAK_REMINDER_HOUR } from '../../store/notifications/reminders';

export interface KindToggle {
  kind: MessageKind;
  title: string;
  description: string;
}

export const REMINDER_TOGGLES: KindToggle[] = [
  { kind: 'miningDone', title: 'Mining done', description: 'When a run is ready to claim' },
  {
    kind: 'streakAtRisk',
    title: 'Streak at risk',
    description: `At ${STREAK_REMINDER_HOUR}:00, if your bonus is waiting`,
  },
  { kind: 'drawResult', title: 'Draw results', description: 'For the draws you entered' },
];

export const UPDATE_TOGGLES: KindToggle[] = [
  {
    kind: 'redemptionChanged',
    title: 'Redemption status',
    description: 'Approved, paid or rejected',
  },
  { kind: 'ticketReply', title: 'Support replies', description: 'When we answer your ticket' },
  { kind: 'referralBonus', title: 'Referral bonuses', description: 'When an invite pays out' },
  { kind: 'weeklyReward', title: 'Weekly rewards', description: 'When you or your team wins' },
];

export const OPERATOR_TOGGLES: KindToggle[] = [
  {
    kind: 'operatorRedemption',
    title: 'New redemptions',
    description: 'When a request needs review',
  },
  {
    kind: 'operatorTicket',
    title: 'Support tickets',
    description: 'When a player needs an answer',
  },
];
