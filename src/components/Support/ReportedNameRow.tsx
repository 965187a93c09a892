import Flag from 'lucide-react-native/icons/flag';

import { ListRow } from '../List/ListRow';
import { IconTile } from '../Media/IconTile';

interface ReportedNameRowProps {
  name: string;
  isTeam: boolean;
  onPress?: () => void;
}

export function ReportedNameRow({ name, isTeam, onPress }: ReportedNameRowProps) {
  return (
    <ListRow
      title={name}
      subtitle={isTeam ? "The team's current name" : "The player's current name"}
      leading={<IconTile icon={Flag} color="danger" />}
      onPress={onPress}
    />
  );
}
