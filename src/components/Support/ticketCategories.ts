import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';

import type { TicketCategory } from '../../store/api/generatedApi';

export const TICKET_CATEGORIES: Record<TicketCategory, { label: string; icon: LucideIcon }> = {
  rewards: { label: 'Rewards', icon: Zap },
  redemption: { label: 'Redeeming', icon: Gift },
  account: { label: 'Account', icon: UserRound },
  other: { label: 'Other', icon: MessageCircle },
};
