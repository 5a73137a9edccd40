import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

export type StoredPart = 'cache' | 'queue' | 'frame' | 'session';

const initialState = {
  /** There is no connection, or the server does not answer. */
  offline: false,
  /** The parts whose latest write to the device failed. */
  unstored: {} as Partial<Record<StoredPart, boolean>>,
  /** The time that the numbers are computed for, in milliseconds. */
  now: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = payload;
    },
    storingEnded(
      state,
      { payload }: PayloadAction<{ part: StoredPart; failed: boolean }>,
    ) {
      state.unstored[payload.part] = payload.failed;
    },
    timeMoved(state, { payload }: PayloadAction<number>) {
      state.now = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.unstored = {};
    }),
});

export const { offlineChanged, storingEnded, timeMoved } = deviceSlice.actions;
