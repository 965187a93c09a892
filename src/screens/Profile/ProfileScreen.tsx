import Bell from 'lucide-react-native/icons/bell';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Card } from '../../components/Card/Card';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { useAccount } from '../../hooks/useHome';
import type { PlayerScreenProps } from '../../types/playerStack';
import { SignOutSheet } from './SignOutSheet';

export function ProfileScreen({ navigation }: PlayerScreenProps<'Profile'>) {
  const { role } = useAccount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <ScrollScreen header={<ScreenHeader title="Profile" />}>
      <Card className="px-4 py-1">
        {role === 'operator' && (
          <ListRow
            title="Operator console"
            leading={<IconTile icon={LayoutDashboard} />}
            onPress={() => navigation.navigate('Operator', { screen: 'Console' })}
          />
        )}
        <ListRow
          title="Notifications"
          leading={<IconTile icon={Bell} />}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          title="Support"
          leading={<IconTile icon={LifeBuoy} />}
          onPress={() => navigation.navigate('SupportTickets')}
        />
        <ListRow
          title="Sign out"
          leading={<IconTile icon={LogOut} />}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </Card>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </ScrollScreen>
  );
}
