import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { Card } from '../../components/Card/Card';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import type { OperatorScreenProps } from '../../types/operatorStack';

export function ConsoleScreen({ navigation }: OperatorScreenProps<'Console'>) {
  return (
    <ScrollScreen header={<ScreenHeader title="Console" />}>
      <Card className="px-4 py-1">
        <ListRow
          title="Redemptions"
          leading={<IconTile icon={HandCoins} />}
          onPress={() => navigation.navigate('RedemptionQueue')}
        />
        <ListRow
          title="Tickets"
          leading={<IconTile icon={LifeBuoy} />}
          onPress={() => navigation.navigate('TicketQueue')}
        />
      </Card>
    </ScrollScreen>
  );
}
