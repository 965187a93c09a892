import UserX from 'lucide-react-native/icons/user-x';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { Avatar } from '../../components/Media/Avatar';
import { IconTile } from '../../components/Media/IconTile';
import { Amount } from '../../components/Text/Amount';
import { useHome } from '../../hooks/useHome';
import type { ReferredFriend } from '../../store/api/generatedApi';
import { formatDate } from '../../utils/formatTimes';
import { BonusProgress } from './BonusProgress';

interface FriendCardProps {
  friend: ReferredFriend;
}

export function FriendCard({ friend }: FriendCardProps) {
  const { thresholdXp } = useHome().referralTerms;
  const isBonusPending = !friend.isDeleted && friend.progressXp < thresholdXp;
  const portrait = friend.isDeleted ? (
    <IconTile icon={UserX} color="contentMuted" />
  ) : (
    <Avatar avatarKey={friend.avatarKey} />
  );

  return (
    <Card className="px-3.5 py-1.5">
      <ListRow
        leading={portrait}
        title={friend.displayName}
        subtitle={`Joined ${formatDate(friend.createdAt)}`}
        trailing={!isBonusPending && <Amount value={friend.referrerXp} isSigned />}
      />
      {isBonusPending && (
        <BonusProgress progressXp={friend.progressXp} label={`Progress: ${friend.displayName}`} />
      )}
    </Card>
  );
}
