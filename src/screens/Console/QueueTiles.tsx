import { View } from 'react-native';

import { formatWaitingCount } from '../../components/Support/formatWaitingCount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOperatorNavigation } from '../../hooks/useNavigators';
import type { Dashboard } from '../../store/api/generatedApi';
import { formatInteger } from '../../utils/formatNumbers';
import { QueueTile } from './QueueTile';

interface QueueTilesProps {
  /** Undefined until the dashboard has loaded. The queues open without it. */
  dashboard: Dashboard | undefined;
}

export function QueueTiles({ dashboard }: QueueTilesProps) {
  const navigation = useOperatorNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
      <QueueTile
        label="Redemptions"
        artwork="gift"
        formattedCount={dashboard && formatInteger(dashboard.redemptionQueue.openCount)}
        waitingSince={dashboard?.redemptionQueue.oldestCreatedAt}
        onPress={() => navigation.navigate('RedemptionQueue')}
      />
      <QueueTile
        label="Tickets"
        artwork="speechBubbles"
        formattedCount={dashboard && formatWaitingCount(dashboard.ticketQueue)}
        waitingSince={dashboard?.ticketQueue.oldestWaitingSince}
        onPress={() => navigation.navigate('TicketQueue')}
      />
    </View>
  );
}
