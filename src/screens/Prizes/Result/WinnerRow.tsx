import CircleOff from 'lucide-react-native/icons/circle-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { Card } from '../../../components/Card/Card';
import { ListRow } from '../../../components/List/ListRow';
import { Avatar } from '../../../components/Media/Avatar';
import { IconTile } from '../../../components/Media/IconTile';
import { Amount } from '../../../components/Text/Amount';
import { useAccount } from '../../../hooks/useHome';
import { usePlayerNavigation } from '../../../hooks/useNavigators';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { formatDateTime } from '../../../utils/formatTimes';

interface WinnerRowProps {
  draw: PlayerDraw;
}

export function WinnerRow({ draw }: WinnerRowProps) {
  const navigation = usePlayerNavigation();
  const isOwnWin = draw.winnerId === useAccount().id;
  const isCancelled = draw.state === 'cancelled';
  const subtitle = `${draw.prizeTitle} · ${formatDateTime(draw.endedAt ?? draw.closesAt)}`;

  return (
    <Card
      tone={isOwnWin ? 'reward' : 'plain'}
      className="px-3.5 py-1.5"
      onPress={() => navigation.navigate('DrawResult', { drawId: draw.id })}
    >
      {draw.winner === null ? (
        <ListRow
          title={isCancelled ? 'Cancelled' : 'No winner'}
          subtitle={subtitle}
          leading={<IconTile icon={isCancelled ? Undo2 : CircleOff} color="contentMuted" />}
        />
      ) : (
        <ListRow
          title={isOwnWin ? 'You won!' : draw.winner.displayName}
          subtitle={subtitle}
          leading={<Avatar avatarKey={draw.winner.avatarKey} />}
          trailing={
            <View className="items-end gap-0.5">
              {draw.prizeXp ? <Amount value={draw.prizeXp} /> : null}
              {draw.prizeTickets ? <Amount value={draw.prizeTickets} currency="ticket" /> : null}
            </View>
          }
        />
      )}
    </Card>
  );
}
