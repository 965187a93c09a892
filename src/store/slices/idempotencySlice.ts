import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

/** The Idempotency-Key of each operation whose outcome is not known yet. */
export const idempotencySlice = createSlice({
  name: 'idempotencyKeys',
  initialState: {} as Record<string, string>,
  reducers: {
    retainKey(keys, action: PayloadAction<{ operationName: string; key: string }>) {
      keys[action.payload.operationName] = action.payload.key;
    },
    releaseKey(keys, { payload: operationName }: PayloadAction<string>) {
      delete keys[operationName];
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => ({})),
});

export const { retainKey, releaseKey } = idempotencySlice.actions;
