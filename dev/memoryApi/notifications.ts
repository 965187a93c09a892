import type { InboxItem, InboxPage } from '../../src/store/api/generatedApi';
import type { RouteHandlers } from './routes';
import { getTimestamp, type MemoryState } from './state';

/** Tests use few notifications, so Home's `latestItems` holds the whole inbox. */
function setInboxItems({ home }: MemoryState, items: InboxItem[]): void {
  home.inbox = { unreadCount: items.filter(item => !item.isRead).length, latestItems: items };
}

export function addInboxItem(state: MemoryState, attributes: Partial<InboxItem> = {}): InboxItem {
  const { latestItems } = state.home.inbox;
  const item: InboxItem = {
    id: `notification-${latestItems.length + 1}`,
    kind: 'ticketReply',
    title: 'Support replied',
    body: 'Open your ticket to read the answer.',
    refId: 'ticket-1',
    isRead: false,
    createdAt: getTimestamp(state.clock),
    ...attributes,
  };
  setInboxItems(state, [item, ...latestItems]);
  return item;
}

export function createNotificationHandlers(state: MemoryState): RouteHandlers {
  function markItemsRead(isSelected: (item: InboxItem) => boolean): object {
    setInboxItems(
      state,
      state.home.inbox.latestItems.map(item =>
        isSelected(item) ? { ...item, isRead: true } : item,
      ),
    );
    return {};
  }

  return {
    'GET /notifications': (): InboxPage => ({
      items: state.home.inbox.latestItems,
      nextCursor: null,
    }),
    'POST /notifications/:id/read': ({ id }) => markItemsRead(item => item.id === id),
    'POST /notifications/read': () => markItemsRead(() => true),
  };
}
