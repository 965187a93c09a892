import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { openMessage } from '../../store/notifications/messages';
import { selectBannerMessage, setBannerMessage } from '../../store/slices/notificationSlice';
import { palette } from '../../theme/tokens';
import { SlideIn } from '../Feedback/SlideIn';
import { ListRow } from '../List/ListRow';
import { MessageIcon } from './MessageIcon';

const VISIBLE_DURATION_MS = 6_000;

/** The latest message that arrived while the app was in the foreground. */
export function MessageBanner() {
  const dispatch = useStoreDispatch();
  const message = useStoreSelector(selectBannerMessage);

  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
      const timeoutId = setTimeout(() => dispatch(setBannerMessage(null)), VISIBLE_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [dispatch, message]);

  if (message === null) {
    return null;
  }
  return (
    <SlideIn key={message.id}>
      <View
        className="flex-row rounded-card border border-brandBright/70 bg-surface py-0.5 pl-3"
        style={{ boxShadow: `0 10px 28px 8px ${palette.canvasDeep}` }}
      >
        <View className="flex-1">
          <ListRow
            title={message.title}
            subtitle={message.body}
            leading={<MessageIcon message={message} />}
            trailing={false}
            onPress={() => dispatch(openMessage(message))}
          />
        </View>
        <Pressable
          role="button"
          aria-label="Dismiss notification"
          onPress={() => dispatch(setBannerMessage(null))}
          className="w-11 items-center justify-center active:opacity-60"
        >
          <X size={18} color={palette.contentMuted} />
        </Pressable>
      </View>
    </SlideIn>
  );
}
