import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionState, PushMessage, Reminder } from '../../services/notificationCenter';
import { endSession } from './sessionSlice';

interface NotificationState {
  /** Null until the system has answered. */
  permission: PermissionState | null;
  disabledKinds: string[];
  scheduledReminders: Reminder[];
  bannerMessage: PushMessage | null;
  /** The tapped message whose screen has yet to be opened. */
  tappedMessage: PushMessage | null;
}

const initialState: NotificationState = {
  permission: null,
  disabledKinds: [],
  scheduledReminders: [],
  bannerMessage: null,
  tappedMessage: null,
};

export const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setPermission(state, action: PayloadAction<PermissionState>) {
      state.permission = action.payload;
    },
    setDisabledKinds(state, action: PayloadAction<string[]>) {
      state.disabledKinds = action.payload;
    },
    setScheduledReminders(state, action: PayloadAction<Reminder[]>) {
      state.scheduledReminders = action.payload;
    },
    setBannerMessage(state, action: PayloadAction<PushMessage | null>) {
      state.bannerMessage = action.payload;
    },
    setTappedMessage(state, action: PayloadAction<PushMessage | null>) {
      state.tappedMessage = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectPermission: state => state.permission,
    selectDisabledKinds: state => state.disabledKinds,
    selectScheduledReminders: state => state.scheduledReminders,
    selectBannerMessage: state => state.bannerMessage,
    selectTappedMessage: state => state.tappedMessage,
  },
});

export const {
  setPermission,
  setDisabledKinds,
  setScheduledReminders,
  setBannerMessage,
  setTappedMessage,
} = notificationSlice.actions;
export const {
  selectPermission,
  selectDisabledKinds,
  selectScheduledReminders,
  selectBannerMessage,
  selectTappedMessage,
} = notificationSlice.selectors;
