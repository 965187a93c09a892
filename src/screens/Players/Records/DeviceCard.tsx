import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';

import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Badge } from '../../../components/Feedback/Badge';
import { ListRow } from '../../../components/List/ListRow';
import { IconTile } from '../../../components/Media/IconTile';
import type { PlayerDevice } from '../../../store/api/generatedApi';
import { formatCount } from '../../../utils/formatNumbers';
import { formatDate } from '../../../utils/formatTimes';
import { PlayerRow } from '../PlayerRow';

const ID_SUFFIX_LENGTH = 6;

interface DeviceCardProps {
  device: PlayerDevice;
  onUnlink(): void;
}

export function DeviceCard({ device, onUnlink }: DeviceCardProps) {
  const { id, createdAt, isSignedIn, otherPlayers } = device;
  const deviceName = `Device ${id.slice(-ID_SUFFIX_LENGTH).toUpperCase()}`;
  const isShared = otherPlayers.length > 0;

  return (
    <Card className="gap-3 px-3.5 pb-3.5 pt-1.5">
      <View>
        <ListRow
          title={deviceName}
          subtitle={`Linked ${formatDate(createdAt)}`}
          leading={<IconTile icon={Smartphone} />}
        />
        <View className="flex-row flex-wrap gap-1.5">
          <Badge tone={isShared ? 'reward' : 'success'}>
            {isShared ? `Shared with ${formatCount(otherPlayers.length, 'other')}` : 'Not shared'}
          </Badge>
          <Badge tone={isSignedIn ? 'brand' : 'neutral'}>
            {isSignedIn ? 'Signed in' : 'Signed out'}
          </Badge>
        </View>
      </View>
      {isShared && (
        <Card tone="inset" className="px-3 py-1">
          {otherPlayers.map(player => (
            <PlayerRow key={player.id} player={player} />
          ))}
        </Card>
      )}
      <Button
        label="Unlink"
        accessibilityLabel={`Unlink ${deviceName}`}
        icon={Unlink}
        variant="outline"
        size="medium"
        onPress={onUnlink}
      />
    </Card>
  );
}
