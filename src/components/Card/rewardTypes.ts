import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { Reward, RewardType } from '../../store/api/generatedApi';
import type { GradientName } from '../../theme/tokens';
import { formatMoney } from '../../utils/formatMoney';

/** The fields that a catalogue item and a redemption have in common. */
export type RewardTerms = Omit<Reward, 'id' | 'active'>;

interface RewardTypeAppearance {
  label: string;
  icon: LucideIcon;
  gradient: GradientName;
  destinationLabel: string;
  referenceLabel: string;
}

export const REWARD_TYPES: Record<RewardType, RewardTypeAppearance> = {
  giftCard: {
    label: 'Gift card',
    icon: Gift,
    gradient: 'pink',
    destinationLabel: 'E-mail',
    referenceLabel: 'Gift code',
  },
  topUp: {
    label: 'Top-up',
    icon: Smartphone,
    gradient: 'teal',
    destinationLabel: 'Phone number',
    referenceLabel: 'Top-up reference',
  },
  payment: {
    label: 'Payment',
    icon: Banknote,
    gradient: 'blue',
    destinationLabel: 'Payment handle',
    referenceLabel: 'Payment reference',
  },
};

/** `$5 gift card`. Any name other than the type's label can hold a brand, so it keeps its case. */
export function formatRewardTitle(reward: RewardTerms): string {
  const isGenericName = reward.name === REWARD_TYPES[reward.type].label;
  return `${formatMoney(reward)} ${isGenericName ? reward.name.toLowerCase() : reward.name}`;
}
