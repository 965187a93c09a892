import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import type { LedgerSource } from '../../store/api/generatedApi';
import type { PaletteColor } from '../../theme/tokens';

interface SourceAppearance {
  label: string;
  icon: LucideIcon;
  color: PaletteColor;
}

export const LEDGER_SOURCES: Record<LedgerSource, SourceAppearance> = {
  game: { label: 'Games', icon: Gamepad2, color: 'brandBright' },
  task: { label: 'Daily tasks', icon: ListChecks, color: 'success' },
  mining: { label: 'Mining', icon: Pickaxe, color: 'brandBright' },
  streak: { label: 'Daily streak', icon: Flame, color: 'xp' },
  drop: { label: 'Drops', icon: PackageOpen, color: 'success' },
  draw: { label: 'Draws', icon: Ticket, color: 'ticket' },
  arena: { label: 'Weekly rewards', icon: Trophy, color: 'xp' },
  referral: { label: 'Referral bonuses', icon: UserPlus, color: 'brandPale' },
  referralPerk: { label: 'Referral perks', icon: Users, color: 'brandPale' },
  redemption: { label: 'Rewards', icon: Gift, color: 'ticket' },
  refund: { label: 'Refunds', icon: Undo2, color: 'success' },
  adjustment: { label: 'Adjustments', icon: SlidersHorizontal, color: 'contentMuted' },
};
