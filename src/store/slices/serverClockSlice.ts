import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** `offsetMs` is the server's time minus the phone's time. */
  initialState: { offsetMs: 0 },
  reducers: {
    setClockOffset(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
  selectors: { selectClockOffset: state => state.offsetMs },
});

export const { setClockOffset } = serverClockSlice.actions;
export const { selectClockOffset } = serverClockSlice.selectors;
