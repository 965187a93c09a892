import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { Sheet } from '../../components/Sheet/Sheet';

interface ScoringSheetProps {
  onClose(): void;
}

export function ScoringSheet({ onClose }: ScoringSheetProps) {
  return (
    <Sheet title="What counts" subtitle="Spending XP never lowers your score." onClose={onClose}>
      <View>
        <ListRow
          title="XP you earn counts"
          subtitle="Games, tasks, mining, your streak and drops."
          leading={<IconTile icon={Check} color="success" />}
        />
        <ListRow
          title="Other XP doesn't"
          subtitle="Prizes, referral XP, refunds and adjustments."
          leading={<IconTile icon={X} color="danger" />}
        />
        <ListRow
          title="Teams add up their members' scores"
          subtitle="Team standings update every minute."
          leading={<IconTile icon={Users} />}
        />
        <ListRow
          title="First to a score wins a tie"
          subtitle="Between teams, the older team wins."
          leading={<IconTile icon={Scale} />}
        />
      </View>
      <Button label="Got it" onPress={onClose} />
    </Sheet>
  );
}
