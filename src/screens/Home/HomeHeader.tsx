import { Pressable, View } from 'react-native';

import { Avatar } from '../../components/Media/Avatar';
import { CompactText } from '../../components/Text/CompactText';
import { hasLongWord } from '../../components/Text/hasLongWord';
import { Typography } from '../../components/Text/Typography';
import { useAccount } from '../../hooks/useHome';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useServerClock } from '../../hooks/useServerClock';
import { InboxBell } from './InboxBell';

function getGreeting(nowMs: number): string {
  const localHour = new Date(nowMs).getHours();
  if (localHour < 5 || localHour >= 18) {
    return 'Good evening';
  }
  return localHour < 12 ? 'Good morning' : 'Good afternoon';
}

export function HomeHeader() {
  const navigation = usePlayerNavigation();
  const { avatarKey, displayName } = useAccount();
  const greeting = useServerClock(getGreeting);
  return (
    <CompactText isFullWidth>
      <View className="flex-row items-center gap-3 px-gutter pb-3 pt-2">
        <Pressable
          role="button"
          aria-label="Profile"
          onPress={() => navigation.navigate('Profile')}
          className="flex-1 flex-row items-center gap-3 active:opacity-70"
        >
          <Avatar avatarKey={avatarKey} size={44} />
          <View className="flex-1">
            <Typography variant="caption" color="contentMuted">
              {greeting}
            </Typography>
            <Typography variant={hasLongWord(displayName) ? 'smallStrong' : 'heading'}>
              {displayName}
            </Typography>
          </View>
        </Pressable>
        <InboxBell />
      </View>
    </CompactText>
  );
}
