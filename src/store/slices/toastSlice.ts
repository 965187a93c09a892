import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

export interface Toast {
  id: string;
  /** `reward` also plays the coin animation. */
  tone: 'reward' | 'success' | 'error';
  message: string;
}

const MAX_VISIBLE_TOASTS = 2;

export const toastSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    enqueueToast: {
      prepare: (toast: Omit<Toast, 'id'>) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (toasts, { payload: toast }: PayloadAction<Toast>) =>
        [...toasts.filter(({ message }) => message !== toast.message), toast].slice(
          -MAX_VISIBLE_TOASTS,
        ),
    },
    dismissToast: (toasts, action: PayloadAction<string>) =>
      toasts.filter(({ id }) => id !== action.payload),
  },
  extraReducers: builder => builder.addCase(endSession, () => []),
  selectors: { selectToasts: toasts => toasts },
});

export const { enqueueToast, dismissToast } = toastSlice.actions;
export const { selectToasts } = toastSlice.selectors;
