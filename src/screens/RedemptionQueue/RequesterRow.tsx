import type { ReactNode } from 'react';

import { ListRow } from '../../components/List/ListRow';
import { Avatar } from '../../components/Media/Avatar';
import type { RedemptionPlayer } from '../../store/api/generatedApi';

interface RequesterRowProps {
  player: RedemptionPlayer;
  subtitle: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function RequesterRow({ player, ...rowProps }: RequesterRowProps) {
  return (
    <ListRow
      title={player.displayName ?? 'Former player'}
      leading={<Avatar avatarKey={player.avatarKey} />}
      {...rowProps}
    />
  );
}
