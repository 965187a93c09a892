import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Swords from 'lucide-react-native/icons/swords';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentType } from 'react';

import type { PlayerRecordKind } from '../../../types/operatorStack';
import { DeviceList } from './DeviceList';
import { LedgerList } from './LedgerList';
import type { RecordListProps } from './RecordListProps';
import { RedemptionList } from './RedemptionList';
import { ReferralList } from './ReferralList';
import { StatusChangeList } from './StatusChangeList';
import { TeamList } from './TeamList';
import { TicketList } from './TicketList';

interface RecordList {
  title: string;
  icon: LucideIcon;
  List: ComponentType<RecordListProps>;
}

export const RECORD_LISTS: Record<PlayerRecordKind, RecordList> = {
  ledger: { title: 'Activity', icon: ReceiptText, List: LedgerList },
  redemptions: { title: 'Redemptions', icon: HandCoins, List: RedemptionList },
  tickets: { title: 'Support tickets', icon: LifeBuoy, List: TicketList },
  devices: { title: 'Devices', icon: Smartphone, List: DeviceList },
  referrals: { title: 'Referrals', icon: UserPlus, List: ReferralList },
  teams: { title: 'Teams', icon: Swords, List: TeamList },
  statusChanges: { title: 'Suspensions', icon: ShieldAlert, List: StatusChangeList },
};
