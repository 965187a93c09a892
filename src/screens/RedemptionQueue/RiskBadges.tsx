import { View } from 'react-native';

import { REWARD_TYPES } from '../../components/Card/rewardTypes';
import { Badge, type BadgeTone } from '../../components/Feedback/Badge';
import type {
  RedemptionQueueItem,
  RewardType,
  RiskFlag,
  RiskFlagKind,
  UserStatus,
} from '../../store/api/generatedApi';
import { formatCount, formatInteger } from '../../utils/formatNumbers';

const FLAG_TONES: Record<RiskFlagKind, BadgeTone> = {
  sharedDestination: 'danger',
  sharedDevice: 'danger',
  newAccount: 'reward',
  unearnedXp: 'reward',
};

const STATUS_LABELS: Record<Exclude<UserStatus, 'active'>, string> = {
  suspended: 'Suspended',
  deletionPending: 'Deleting account',
  erased: 'Account deleted',
};

interface RiskBadgesProps {
  redemption: RedemptionQueueItem;
}

export function RiskBadges({ redemption }: RiskBadgesProps) {
  const { type, player, riskFlags, earlierPaidCount } = redemption;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {player.status !== 'active' && <Badge tone="danger">{STATUS_LABELS[player.status]}</Badge>}
      {riskFlags.length === 0 && <Badge tone="success">No flags</Badge>}
      {riskFlags.map(flag => (
        <Badge key={flag.kind} tone={FLAG_TONES[flag.kind]}>
          {describeFlag(flag, type)}
        </Badge>
      ))}
      <Badge tone="brand">
        {earlierPaidCount > 0 ? `${formatInteger(earlierPaidCount)} paid before` : 'First payout'}
      </Badge>
    </View>
  );
}

function describeFlag({ kind, value }: RiskFlag, rewardType: RewardType): string {
  switch (kind) {
    case 'sharedDestination':
      return `${REWARD_TYPES[rewardType].destinationLabel} used by ${value} accounts`;
    case 'sharedDevice':
      return `Device used by ${value} accounts`;
    case 'newAccount':
      return `Account ${value === 0 ? 'under a day' : formatCount(value, 'day')} old`;
    case 'unearnedXp':
      return `${value}% referral or adjusted XP`;
  }
}
