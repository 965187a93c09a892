import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { formatCount } from '../../utils/formatNumbers';

interface DeletionConsequencesProps {
  erasureDelayDays: number;
}

export function DeletionConsequences({ erasureDelayDays }: DeletionConsequencesProps) {
  return (
    <Card className="px-4 py-2">
      <ListRow
        leading={<IconTile icon={LogOut} />}
        title="Right away"
        subtitle="You're signed out everywhere, and your name leaves every list."
      />
      <ListRow
        leading={<IconTile icon={Gift} />}
        title="Reward requests"
        subtitle="A pending one is cancelled and its XP is lost too. An approved one can still be paid."
      />
      <ListRow
        leading={<IconTile icon={Eraser} />}
        title={`After ${formatCount(erasureDelayDays, 'day')}`}
        subtitle="We erase your e-mail, name, devices, reward details, support tickets and inbox."
      />
      <ListRow
        leading={<IconTile icon={Archive} />}
        title="What stays"
        subtitle="The record of XP, play and rewards, with no name or address attached."
      />
    </Card>
  );
}
