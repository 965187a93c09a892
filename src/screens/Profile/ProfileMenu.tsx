import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';

import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { useAccount } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { SignOutSheet } from './SignOutSheet';

export function ProfileMenu() {
  const navigation = usePlayerNavigation();
  const { role } = useAccount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <Card className="px-4 py-1.5">
        {role === 'operator' && (
          <ListRow
            title="Operator console"
            leading={<IconTile icon={LayoutDashboard} color="xp" />}
            onPress={() => navigation.navigate('Operator', { screen: 'Console' })}
          />
        )}
        <ListRow
          title="Invite friends"
          leading={<IconTile icon={UserPlus} />}
          onPress={() => navigation.navigate('Refer')}
        />
        <ListRow
          title="How earning works"
          leading={<IconTile icon={Zap} />}
          onPress={() => navigation.navigate('EarningGuide')}
        />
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
      </Card>
      <Card className="px-4 py-1.5">
        <ListRow
          title="Terms of use"
          leading={<IconTile icon={FileText} />}
          onPress={() => navigation.navigate('Legal', { documentName: 'terms' })}
        />
        <ListRow
          title="Privacy notice"
          leading={<IconTile icon={ShieldCheck} />}
          onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })}
        />
      </Card>
      <Card className="px-4 py-1.5">
        <ListRow
          title="Sign out"
          leading={<IconTile icon={LogOut} />}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          title="Delete my account"
          leading={<IconTile icon={UserX} color="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}
