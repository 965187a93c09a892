import { isReminder, type PushMessage } from '../../services/notificationCenter';
import { api, type CacheTag, INBOX_TAGS } from '../api/cacheTags';
import type { NotificationKind } from '../api/generatedApi';
import type { StoreThunk } from '../rootReducer';
import { selectIsForeground } from '../slices/connectivitySlice';
import {
  selectDisabledKinds,
  selectPermission,
  setBannerMessage,
  setTappedMessage,
} from '../slices/notificationSlice';
import { getKindEntry } from './messageKinds';

const INVALIDATED_TAGS: Record<NotificationKind, CacheTag[]> = {
  drawResult: ['draws', 'ledger'],
  redemptionChanged: ['redemptions', 'ledger'],
  ticketReply: ['support'],
  referralBonus: ['referrals', 'ledger'],
  weeklyReward: ['arenas', 'leaderboards'],
  operatorRedemption: ['redemptions'],
  operatorTicket: ['support'],
};

/** Refreshes the data that `message` concerns, and shows it unless its toggle is off. */
export function receiveMessage(message: PushMessage): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { pushGateway }) => {
    const invalidatedTags = getKindEntry(INVALIDATED_TAGS, message) ?? [];
    dispatch(api.util.invalidateTags([...INBOX_TAGS, ...invalidatedTags]));
    if (selectDisabledKinds(getState()).includes(message.kind)) {
      return;
    }
    if (selectIsForeground(getState())) {
      dispatch(setBannerMessage(message));
    } else if (selectPermission(getState()) === 'granted') {
      await pushGateway.displayMessage(message);
    }
  };
}

/** Handles a tap on a banner, an inbox row or a system notification. */
export function openMessage(message: PushMessage & { isRead?: boolean }): StoreThunk<void> {
  return dispatch => {
    dispatch(setBannerMessage(null));
    dispatch(setTappedMessage(message));
    if (!isReminder(message) && !message.isRead) {
      dispatch(api.endpoints.markNotificationRead.initiate({ id: message.id }));
    }
  };
}
