import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flame from 'lucide-react-native/icons/flame';
import Gift from 'lucide-react-native/icons/gift';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { MessageKind } from '../../store/notifications/messageKinds';
import type { PaletteColor } from '../../theme/tokens';

export const KIND_ICONS: Record<MessageKind, { icon: LucideIcon; color: PaletteColor }> = {
  miningDone: { icon: Pickaxe, color: 'brandBright' },
  streakAtRisk: { icon: Flame, color: 'xp' },
  drawResult: { icon: Ticket, color: 'ticket' },
  redemptionChanged: { icon: Gift, color: 'success' },
  ticketReply: { icon: MessageCircle, color: 'brandBright' },
  referralBonus: { icon: UserPlus, color: 'ticket' },
  weeklyReward: { icon: Trophy, color: 'xp' },
  operatorRedemption: { icon: ClipboardCheck, color: 'success' },
  operatorTicket: { icon: LifeBuoy, color: 'brandBright' },
};
