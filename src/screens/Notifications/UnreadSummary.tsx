import CheckCheck from 'lucide-react-native/icons/check-check';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { useHome } from '../../hooks/useHome';
import { useStoreSelector } from '../../hooks/useStore';
import { useToasts } from '../../hooks/useToasts';
import { useMarkInboxReadMutation } from '../../store/api/generatedApi';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { formatUnreadCount } from '../../utils/formatNumbers';

export function UnreadSummary() {
  const { unreadCount } = useHome().inbox;
  const isOnline = useStoreSelector(selectIsOnline);
  const [markInboxRead, { isLoading }] = useMarkInboxReadMutation();
  const { announceFailure } = useToasts();

  async function markAllRead(): Promise<void> {
    const { error } = await markInboxRead();
    if (error) {
      announceFailure(error);
    }
  }

  return (
    <View className="py-1.5">
      {unreadCount === 0 ? (
        <SectionHeader title="All caught up" />
      ) : (
        <SectionHeader
          title={`${formatUnreadCount(unreadCount)} unread`}
          trailing={
            <Button
              label="Mark all read"
              icon={CheckCheck}
              variant="outline"
              size="medium"
              isBusy={isLoading}
              isDisabled={!isOnline}
              onPress={markAllRead}
            />
          }
        />
      )}
    </View>
  );
}
