import Settings from 'lucide-react-native/icons/settings';

import { IconButton } from '../../components/Button/IconButton';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { PagedList } from '../../components/List/PagedList';
import { useInboxPagesInfiniteQuery } from '../../store/api/inboxPages';
import type { PlayerScreenProps } from '../../types/playerStack';
import { InboxRow } from './InboxRow';
import { UnreadSummary } from './UnreadSummary';

export function InboxScreen({ navigation }: PlayerScreenProps<'Inbox'>) {
  const inboxQuery = useInboxPagesInfiniteQuery();
  const hasItems = inboxQuery.currentData?.pages.some(page => page.items.length > 0);
  const settingsButton = (
    <IconButton
      icon={Settings}
      label="Notification settings"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <ScreenFrame
      header={<ScreenHeader title="Inbox" trailing={settingsButton} />}
      query={inboxQuery}
    >
      <PagedList
        query={inboxQuery}
        header={hasItems ? <UnreadSummary /> : undefined}
        renderItem={item => <InboxRow item={item} />}
        skeletonRowHeight={96}
        emptyState={
          <EmptyState
            artwork="gift"
            title="Nothing here yet"
            message="Draw results, reward updates and replies from support will be kept here."
            action={{
              label: 'See the draws',
              onPress: () =>
                navigation.popTo('Tabs', { screen: 'Prizes', params: { section: 'draws' } }),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}
