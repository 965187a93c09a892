import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';

import { IconButton } from '../../components/Button/IconButton';
import { Typography } from '../../components/Text/Typography';
import { useHome } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { formatUnreadCount } from '../../utils/formatNumbers';

export function InboxBell() {
  const navigation = usePlayerNavigation();
  const { unreadCount } = useHome().inbox;
  const countText = formatUnreadCount(unreadCount);
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Inbox, ${countText} unread` : 'Inbox'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1.5 -top-1.5 min-h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-canvas bg-xp px-1"
        >
          <Typography variant="micro" color="onXp" isTabular>
            {countText}
          </Typography>
        </View>
      )}
    </View>
  );
}
