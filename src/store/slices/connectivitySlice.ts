import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setForeground(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
  },
});

export const { setOnline, setForeground } = connectivitySlice.actions;
export const { selectIsOnline, selectIsForeground } = connectivitySlice.selectors;
